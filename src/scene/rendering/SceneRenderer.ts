import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three';

export class SceneRenderer extends WebGLRenderer {
  /** Draws without presenting. fiber replaces `render` with a method that also ends the frame. */
  readonly renderPass = this.render.bind(this);

  /** Waits for expo-gl's unbounded command queue, so that a slow GPU lowers the frame rate. */
  flushCommands(): void {
    const context = this.getContext() as Partial<ExpoWebGLRenderingContext>;
    context.flushEXP?.();
  }
}
