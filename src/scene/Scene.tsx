import { memo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ViewSize } from './camera/viewpoint';
import { SceneCanvas } from './SceneCanvas';
import type { SceneProps } from './sceneProps';

const MemoizedCanvas = memo(SceneCanvas);

/** Draws a course and the vehicle that `getFrame` returns. It fills its parent. */
export function Scene(props: SceneProps): ReactElement {
  const isAppActive = useSyncExternalStore(subscribeToAppState, getIsAppActive);
  const isMotionReduced = useReducedMotion();
  const [layoutSize, setLayoutSize] = useState<ViewSize | null>(null);
  const [canvasSize, setCanvasSize] = useState<ViewSize | null>(null);

  // A new canvas makes blocking GL calls, which hang on iOS until the app is active.
  if (isAppActive && canvasSize !== layoutSize) setCanvasSize(layoutSize);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isSameSize = width === layoutSize?.width && height === layoutSize.height;
    if (width > 0 && height > 0 && !isSameSize) setLayoutSize({ width, height });
  }

  return (
    <View
      testID="scene"
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
      collapsable={false}
      onLayout={handleLayout}
    >
      {canvasSize && (
        // expo-gl reads the buffer size once, so another size needs another canvas.
        <MemoizedCanvas
          key={`${canvasSize.width}x${canvasSize.height}`}
          {...props}
          viewSize={canvasSize}
          isAppActive={isAppActive}
          animatesCameraChanges={props.isRunning && !isMotionReduced}
        />
      )}
    </View>
  );
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getIsAppActive(): boolean {
  return AppState.currentState === 'active';
}
