import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { CarShape } from '../../components/map/CarShape';
import { useUpdateSettings } from '../../components/useUpdateSettings';
import { TRAFFIC_SIDES, type TrafficSide } from '../../core/course/course';
import { useSetting } from '../../state/useSetting';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { COLORS, MAP_COLORS, SPACING, useTheme } from '../../ui/theme';

export function TrafficSidePicker(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const selectedSide = useSetting('trafficSide');
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label={t('disclaimer.sideTitle')} style={styles.group}>
      {TRAFFIC_SIDES.map((trafficSide) => {
        const isSelected = trafficSide === selectedSide;
        const label = t(`disclaimer.sides.${trafficSide}`);
        return (
          <PressableScale
            key={trafficSide}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => updateSettings({ trafficSide })}
            style={layout.fill}
          >
            <Card style={[styles.option, { borderColor: isSelected ? theme.accent : theme.card }]}>
              <View style={styles.picture}>
                <RoadPicture trafficSide={trafficSide} />
              </View>
              <Text preset="label" color={isSelected ? theme.accent : theme.text} isCentered>
                {label}
              </Text>
              <View style={[layout.centered, styles.radio, isSelected && styles.selectedRadio]}>
                {isSelected && <Icon glyph={CheckIcon} color={COLORS.white} size={14} />}
              </View>
            </Card>
          </PressableScale>
        );
      })}
    </View>
  );
}

function RoadPicture({ trafficSide }: { trafficSide: TrafficSide }): ReactElement {
  const laneX = trafficSide === 'left' ? -20 : 20;
  return (
    <Svg width="100%" height="100%" viewBox="-50 -35 100 70">
      <Rect x={-43} y={-35} width={86} height={70} fill={MAP_COLORS.curb} />
      <Rect x={-40} y={-35} width={80} height={70} fill={MAP_COLORS.road} />
      <Path d="M0 -35V35" stroke={COLORS.white} strokeWidth={2} strokeDasharray={[8, 7]} />
      <Path
        d={`M${-laneX} -11V11m-6 -6l6 6l6 -6`}
        fill="none"
        stroke={COLORS.hudLabel}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <CarShape center={{ x: laneX, z: 0, heading: Math.PI / 2 }} length={54} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.buttonGap },
  option: { flexGrow: 1, padding: 3, paddingBottom: 9, gap: 8, borderWidth: 2 },
  picture: {
    height: 70,
    borderTopLeftRadius: 15,
    borderTopRightRadius: 15,
    overflow: 'hidden',
    backgroundColor: MAP_COLORS.grass,
  },
  radio: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: COLORS.white,
    backgroundColor: 'rgba(255, 255, 255, 0.45)',
  },
  selectedRadio: { backgroundColor: COLORS.blue },
});
