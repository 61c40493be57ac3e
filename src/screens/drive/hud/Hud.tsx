import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REAR_MIRROR_SIZE } from '../../../components/drivingView/mirrorRects';
import { useSetting } from '../../../state/useSetting';
import { layout } from '../../../ui/layout';
import { SceneOverlay } from '../../../ui/SceneOverlay';
import { DriveControls } from '../controls/DriveControls';
import { GUIDANCE_HEIGHT, HUD_GAP, type DriveLayout } from '../driveLayout';
import { useHud } from '../useDriveSession';
import { CueCard } from './CueCard';
import { HudButtons } from './HudButtons';
import { Instruments } from './Instruments';
import { Notice } from './Notice';
import { StatusChips } from './StatusChips';
import { SteeringGauge } from './SteeringGauge';
import { TargetSign } from './TargetSign';

/** In landscape, the width that an enlarged door mirror needs, relative to the wheel below it. */
const ENLARGED_MIRROR_WIDTH_RATIO = 1.3;

interface HudProps {
  readonly driveLayout: DriveLayout;
  /** Hides the HUD from screen readers while a sheet or Result is over it. */
  readonly isCovered: boolean;
}

export const Hud = memo(function Hud({ driveLayout, isCovered }: HudProps): ReactElement {
  const isCockpit = useSetting('cameraMode') === 'cockpit';
  const controlsHeight = driveLayout.wheelSize + driveLayout.padding.paddingBottom;
  return (
    <SceneOverlay aria-hidden={isCovered} style={[styles.hud, driveLayout.padding]}>
      {isCockpit && (
        <LinearGradient
          colors={['rgba(16, 20, 27, 0)', 'rgba(16, 20, 27, 0.7)']}
          locations={[0.4, 1]}
          style={[styles.dashboardShade, { height: controlsHeight }]}
        />
      )}
      {driveLayout.isLandscape ? (
        <LandscapeHud driveLayout={driveLayout} />
      ) : (
        <PortraitHud driveLayout={driveLayout} />
      )}
    </SceneOverlay>
  );
});

function PortraitHud({ driveLayout }: Pick<HudProps, 'driveLayout'>): ReactElement {
  const isCockpit = useSetting('cameraMode') === 'cockpit';
  const flexDirection = useSetting('leftHanded') ? 'row-reverse' : 'row';
  const hasCue = useHud(({ cue }) => cue !== null);
  return (
    <>
      <View style={styles.topRow}>
        <View style={[styles.column, { width: driveLayout.instrumentsWidth }]}>
          <Instruments />
          <View
            style={[
              styles.row,
              isCockpit && {
                minHeight:
                  GUIDANCE_HEIGHT +
                  driveLayout.mirrorAnchors.scale * REAR_MIRROR_SIZE.height +
                  2 * HUD_GAP,
              },
            ]}
          >
            {hasCue ? <CueCard leading={<TargetSign />} /> : <TargetSign />}
          </View>
          <StatusChips />
        </View>
        <View style={styles.column}>
          <HudButtons />
        </View>
      </View>
      <View style={styles.column}>
        <View style={[styles.gaugeRow, { flexDirection }]}>
          <View style={[layout.centered, { width: driveLayout.wheelSize }]}>
            <SteeringGauge />
          </View>
          <Notice />
        </View>
        <DriveControls driveLayout={driveLayout} />
      </View>
    </>
  );
}

function LandscapeHud({ driveLayout }: Pick<HudProps, 'driveLayout'>): ReactElement {
  const isCockpit = useSetting('cameraMode') === 'cockpit';
  const isSecondRowFree = !isCockpit || driveLayout.fitsRearMirror;

  const flexDirection = useSetting('leftHanded') ? 'row-reverse' : 'row';
  const hasCue = useHud(({ cue }) => cue !== null);
  return (
    <>
      <View style={styles.column}>
        <View style={styles.topRow}>
          <View style={{ width: driveLayout.instrumentsWidth }}>
            <Instruments />
          </View>
          <View style={styles.toolbar}>
            <HudButtons />
            <TargetSign />
          </View>
        </View>
        {isSecondRowFree && (
          <View
            style={[
              styles.topRow,
              {
                marginHorizontal: isCockpit
                  ? driveLayout.wheelSize * ENLARGED_MIRROR_WIDTH_RATIO
                  : 0,
              },
            ]}
          >
            <View style={[layout.fill, styles.row]}>
              <StatusChips />
            </View>
            <Notice />
          </View>
        )}
      </View>
      <DriveControls driveLayout={driveLayout}>
        <View style={[layout.fill, styles.gaugeRow, styles.wrappingRow, { flexDirection }]}>
          <SteeringGauge />
          {!isSecondRowFree && <StatusChips />}
          {!isSecondRowFree && <Notice />}
          {hasCue && (
            <View style={styles.landscapeCue}>
              <CueCard />
            </View>
          )}
        </View>
      </DriveControls>
    </>
  );
}

const styles = StyleSheet.create({
  hud: { justifyContent: 'space-between' },
  dashboardShade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },

  column: { gap: HUD_GAP, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'box-none' },
  toolbar: { flexDirection: 'row-reverse', gap: HUD_GAP },
  gaugeRow: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: HUD_GAP,
    pointerEvents: 'box-none',
  },
  wrappingRow: { flexWrap: 'wrap' },
  landscapeCue: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 220, maxWidth: 340 },
});
