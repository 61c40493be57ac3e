import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer, type WebGLRendererParameters } from 'three';

export class SceneRenderer extends WebGLRenderer {
  /** Draws without presenting. fiber replaces `render` with a method that also ends the frame. */
  readonly renderPass = this.render.bind(this);
  isStopped = false;

  /** `onError` receives an error of fiber's own render call, which no other code could catch. */
  constructor(parameters: WebGLRendererParameters, onError: (error: unknown) => void) {
    super(parameters);
    // Each view clears only the depth, so that the main view keeps the mirror images.
    this.autoClearColor = false;
    this.debug.onShaderError = (context, program, ...shaders) => {
      const logs = [
        context.getProgramInfoLog(program),
        ...shaders.map((shader) => context.getShaderInfoLog(shader)),
      ];
      throw new Error(`Shader program failed to link: ${logs.join('\n')}`);
    };
    this.render = (scene, camera) => {
      if (this.isStopped) return;
      try {
        this.renderPass(scene, camera);
      } catch (error) {
        onError(error);
      }
    };
  }

  stopRendering(): void {
    this.isStopped = true;
  }

  /** Waits for expo-gl's unbounded command queue, so that a slow GPU lowers the frame rate. */
  flushCommands(): void {
    const context = this.getContext() as Partial<ExpoWebGLRenderingContext>;
    context.flushEXP?.();
  }
}
