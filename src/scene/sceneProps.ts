import type { Course } from '../core/course/course';
import type { DrivePath } from '../core/path/drivePath';
import type { Recording } from '../core/replay/recording';
import type { CameraMode } from '../core/settings/cameraMode';
import type { Proximity } from '../core/simulation/obstacleIndex';
import type { RunEvent } from '../core/simulation/runEvent';
import type { VehicleState } from '../core/vehicle/vehicleState';

export const MIRROR_IDS = ['left', 'rear', 'right'] as const;
export type MirrorId = (typeof MIRROR_IDS)[number];

/** A rectangle in points, relative to the top left corner of the scene's view. */
export interface ScreenRect {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** The values that can change in every frame. They bypass React. */
export interface SceneFrame {
  readonly vehicle: VehicleState;
  /** Determines the traffic lights, and which of `events` have happened. */
  readonly runTimeSec: number;
  /** Each curb hit up to `runTimeSec` has a mark. */
  readonly events: readonly RunEvent[];
  /** The obstacle to warn of, or `null` for no warning. */
  readonly proximity: Proximity | null;
  /** The translucent car of a counterfactual run. */
  readonly ghostVehicle: VehicleState | null;
  /** How far the driver has turned their head in the cockpit; positive to the left. */
  readonly lookYawRad: number;
}

export interface SceneProps {
  readonly course: Course;
  readonly cameraMode: CameraMode;
  /** While `false`, the scene keeps its last image and does not call `onFrame`. */
  readonly isRunning: boolean;
  /** The part of the view that no control covers. The outside cameras frame the car in it. */
  readonly freeArea: ScreenRect;
  /** Where the cockpit camera draws the mirror images. The caller draws their frames. */
  readonly mirrorRects: Readonly<Record<MirrorId, ScreenRect>>;
  /** Whether to draw the predicted paths of the wheels. */
  readonly showsGhostLines: boolean;
  /** A recovery path to draw on the road. */
  readonly guidePath: DrivePath | null;
  /** A run whose wheel paths are drawn up to `runTimeSec`. It also raises the chase camera. */
  readonly drivenRecording: Recording | null;
  /** Called at the start of each frame with the unclamped frame time. */
  readonly onFrame: (deltaSec: number) => void;
  /** Called after `onFrame`, and whenever a stopped scene has to be drawn again. */
  readonly getFrame: () => SceneFrame;
}

/** Corner radius of the mirror images, in points. */
export const MIRROR_CORNER_RADIUS = 18;

/** The `lookYawRad` of a full look over the shoulder. */
export const MAX_LOOK_YAW_RAD = 2.6;
