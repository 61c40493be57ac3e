/** In the order that the camera button cycles through. */
export const CAMERA_MODES = ['chase', 'cockpit', 'topDown'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];
