import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';

import { Scene } from '../../scene/Scene';
import {
  MIRROR_CORNER_RADIUS,
  MIRROR_IDS,
  type MirrorId,
  type SceneFrame,
  type SceneProps,
  type ScreenRect,
} from '../../scene/sceneProps';
import { SceneOverlay } from '../../ui/SceneOverlay';
import { TapButton } from '../../ui/TapButton';
import { COLORS } from '../../ui/theme';
import { LookArea, LookHint } from './LookArea';
import { computeMirrorRects, type MirrorAnchors } from './mirrorRects';

export type ViewFrame = Omit<SceneFrame, 'lookYawRad'>;

export interface ViewLayout {
  readonly freeArea: ScreenRect;
  readonly mirrorAnchors: MirrorAnchors;
}

interface DrivingViewProps extends Omit<SceneProps, 'mirrorRects' | 'getFrame'>, ViewLayout {
  readonly getFrame: () => ViewFrame;
  /** Called when the driver's head turns. */
  readonly onLook?: () => void;
}

/** The 3D scene with the cockpit's touch controls: looking around, and enlarging a mirror. */
export function DrivingView({
  mirrorAnchors,
  getFrame,
  onLook,
  ...sceneProps
}: DrivingViewProps): ReactElement {
  const { t } = useTranslation();
  const { cameraMode, freeArea } = sceneProps;
  const [yawStore] = useState(() => createStore(() => 0));
  const [enlargedId, setEnlargedId] = useState<MirrorId | null>(null);
  const mirrorRects = useMemo(
    () => computeMirrorRects(mirrorAnchors, enlargedId),
    [mirrorAnchors, enlargedId],
  );
  const getSceneFrame = useCallback(
    () => ({ ...getFrame(), lookYawRad: yawStore.getState() }),
    [getFrame, yawStore],
  );

  useEffect(() => yawStore.setState(0), [yawStore, cameraMode, getFrame]);
  useEffect(() => onLook && yawStore.subscribe(() => onLook()), [yawStore, onLook]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Scene {...sceneProps} mirrorRects={mirrorRects} getFrame={getSceneFrame} />
      {cameraMode === 'cockpit' && (
        <SceneOverlay>
          <LookArea rect={freeArea} yawStore={yawStore} />
          {MIRROR_IDS.map((id) => (
            <TapButton
              key={id}
              testID={`mirror-${id}`}
              label={t(`view.mirrors.${id}`)}
              onPress={() => setEnlargedId(enlargedId === id ? null : id)}
              style={[styles.mirror, mirrorRects[id]]}
            >
              <View style={styles.mirrorFrame} />
            </TapButton>
          ))}
          <LookHint rect={freeArea} yawStore={yawStore} />
        </SceneOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mirror: { position: 'absolute' },
  mirrorFrame: {
    flex: 1,
    margin: -2,
    borderWidth: 4,
    borderRadius: MIRROR_CORNER_RADIUS + 2,
    borderColor: COLORS.neutral900,
    boxShadow: '0 0 0 1.5px rgba(255, 255, 255, 0.85)',
  },
});
