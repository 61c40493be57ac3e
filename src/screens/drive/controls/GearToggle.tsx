import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { canChangeGear } from '../../../core/vehicle/bicycleModel';
import { hudStyles } from '../../../ui/hudStyles';
import { layout } from '../../../ui/layout';
import { TapButton } from '../../../ui/TapButton';
import { Text } from '../../../ui/Text';
import { COLORS, PLATE_COLORS } from '../../../ui/theme';
import { useTimedFlag } from '../../../ui/useTimedFlag';
import { useDriveSession, useHud } from '../useDriveSession';

const REFUSAL_DURATION_MS = 1400;
export const GEAR_TOGGLE_HEIGHT = 48;

export function GearToggle(): ReactElement {
  const { t } = useTranslation();
  const { run, touchInput, feedback } = useDriveSession();
  const selectedGear = useHud(({ state }) => state.vehicle.gear);
  const [wasRefused, markRefused] = useTimedFlag(REFUSAL_DURATION_MS);
  const showsRefusal = useHud(({ state }) => wasRefused && !canChangeGear(state.vehicle));

  function toggleGear(): void {
    const { vehicle } = run.loop.getState();
    if (canChangeGear(vehicle)) {
      touchInput.requestGear(vehicle.gear === 'D' ? 'R' : 'D');
    } else {
      markRefused();
      feedback.triggerPulse('refusal');
      AccessibilityInfo.announceForAccessibility(t('drive.stopFirst'));
    }
  }

  return (
    <TapButton
      testID="gear-toggle"
      label={t('drive.gear', { gear: t(`gears.${selectedGear}`) })}
      onPress={toggleGear}
      style={[hudStyles.panel, styles.toggle]}
    >
      {showsRefusal ? (
        <View style={[layout.centered, styles.position, styles.refusal]}>
          <Text preset="captionBold" isCentered>
            {t('drive.stopFirst')}
          </Text>
        </View>
      ) : (
        (['D', 'R'] as const).map((gear) => (
          <View
            key={gear}
            style={[layout.centered, styles.position, gear === selectedGear && styles[gear]]}
          >
            <Text
              preset="heading"
              color={gear === selectedGear ? COLORS.neutral900 : COLORS.hudLabel}
            >
              {gear}
            </Text>
          </View>
        ))
      )}
    </TapButton>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', height: GEAR_TOGGLE_HEIGHT, padding: 3 },
  position: { flex: 1, borderRadius: 12 },
  refusal: { backgroundColor: PLATE_COLORS.red.base },
  D: { backgroundColor: COLORS.white },
  R: { backgroundColor: COLORS.yellow },
});
