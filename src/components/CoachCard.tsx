import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Plate } from '../ui/Plate';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { COLORS, RADII } from '../ui/theme';

interface CoachCardProps {
  /** What happened. */
  readonly finding: string;
  /** What to do next time. */
  readonly advice: string;
}

export function CoachCard({ finding, advice }: CoachCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Plate color="yellow" radius={RADII.card} keylineInset={5}>
      <Row accessible testID="coach-card" gap={12} style={styles.content}>
        <View style={[layout.centered, styles.badge]}>
          <Icon glyph={LightbulbIcon} color={COLORS.yellow} />
        </View>
        <View style={layout.fill}>
          <Text preset="overline" color={COLORS.neutral900}>
            {t('coach.title')}
          </Text>
          <Text color={COLORS.neutral900}>{finding}</Text>
          <Text preset="bodyBold" color={COLORS.neutral900}>
            {advice}
          </Text>
        </View>
      </Row>
    </Plate>
  );
}

const styles = StyleSheet.create({
  content: { padding: 18 },
  badge: { width: 38, height: 38, borderRadius: 19, backgroundColor: COLORS.neutral900 },
});
