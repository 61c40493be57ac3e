import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import type { ViewSize } from './camera/viewpoint';
import { SceneRenderer } from './rendering/SceneRenderer';
import { createSceneGraph } from './sceneGraph';
import type { SceneProps } from './sceneProps';

interface SceneCanvasProps extends SceneProps {
  readonly viewSize: ViewSize;
  readonly isAppActive: boolean;
  readonly animatesCameraChanges: boolean;
}

/** A stopped scene draws one frame when a prop changes. An inactive app draws none. */
export function SceneCanvas(props: SceneCanvasProps): ReactElement {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const rendererRef = useRef<SceneRenderer>(null);
  // fiber stops its loop only later, and a blocking GL call after the native unmount hangs iOS.
  useLayoutEffect(() => () => rendererRef.current?.stopRendering(), []);
  // An error boundary sees only what is thrown during a React render.
  if (failure) throw failure.error;

  const handleError = (error: unknown): void => setFailure({ error });
  const activeFrameloop = props.isRunning ? 'always' : 'demand';
  return (
    <Canvas
      flat
      gl={(defaults) => {
        rendererRef.current = new SceneRenderer(defaults, handleError);
        return rendererRef.current;
      }}
      frameloop={props.isAppActive ? activeFrameloop : 'never'}
      pointerEvents="none"
    >
      <SceneContent {...props} onError={handleError} />
    </Canvas>
  );
}

function SceneContent(props: SceneCanvasProps & { onError: (error: unknown) => void }): null {
  const { course, viewSize, isRunning, isAppActive, onFrame, getFrame, onError } = props;
  const sceneGraph = useMemo(() => createSceneGraph(course, viewSize), [course, viewSize]);
  const setRootState = useThree((state) => state.set);
  const requestFrame = useThree((state) => state.invalidate);

  useLayoutEffect(() => {
    setRootState({ scene: sceneGraph.scene, camera: sceneGraph.camera });
    return sceneGraph.disposeResources;
  }, [sceneGraph, setRootState]);

  useEffect(() => requestFrame(), [props, requestFrame]);

  useFrame(({ gl }, deltaSec) => {
    const renderer = gl as SceneRenderer;
    if (!isAppActive || renderer.isStopped) return;
    try {
      renderer.flushCommands();
      if (isRunning) onFrame(deltaSec);
      sceneGraph.showFrame(getFrame(), props, isRunning ? deltaSec : 0);
      sceneGraph.beginRender(renderer);
    } catch (error) {
      onError(error);
    }
  });

  return null;
}
