export const TICKS_PER_SEC = 120;
export const TICK_SEC = 1 / TICKS_PER_SEC;
