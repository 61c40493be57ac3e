export const RAD_PER_DEG = Math.PI / 180;
export const KMH_PER_MPS = 3.6;
