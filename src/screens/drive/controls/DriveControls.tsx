import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../../state/useSetting';
import { HUD_GAP, type DriveLayout } from '../driveLayout';
import { GEAR_TOGGLE_HEIGHT, GearToggle } from './GearToggle';
import { Pedal } from './Pedal';
import { SteeringWheel } from './SteeringWheel';

/** The wheel on one side and the pedals on the other, with `children` between them. */
export function DriveControls({
  driveLayout,
  children,
}: PropsWithChildren<{ driveLayout: DriveLayout }>): ReactElement {
  const { controlsInset, wheelSize, brakeWidth, acceleratorWidth } = driveLayout;
  const flexDirection = useSetting('leftHanded') ? 'row-reverse' : 'row';
  return (
    <View
      style={[styles.group, styles.controls, { flexDirection, marginHorizontal: controlsInset }]}
    >
      <SteeringWheel size={wheelSize} />
      {children}
      <View style={[styles.group, { flexDirection }]}>
        <View style={styles.brakeColumn}>
          <GearToggle />
          <Pedal
            pedal="brake"
            width={brakeWidth}
            height={wheelSize - GEAR_TOGGLE_HEIGHT - HUD_GAP}
          />
        </View>
        <Pedal pedal="throttle" width={acceleratorWidth} height={wheelSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between' },
  group: { alignItems: 'flex-end', gap: HUD_GAP, pointerEvents: 'box-none' },
  brakeColumn: { gap: HUD_GAP },
});
