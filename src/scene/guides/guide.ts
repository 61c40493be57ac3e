import type { Object3D } from 'three';

import type { SceneFrame, SceneProps } from '../sceneProps';

export type GuideOptions = Pick<SceneProps, 'showsGhostLines' | 'guidePath' | 'drivenRecording'>;

/** A teaching aid that is drawn in the scene. It hides itself when a frame has no use for it. */
export interface Guide {
  readonly root: Object3D;
  showFrame(frame: SceneFrame, options: GuideOptions): void;
}
