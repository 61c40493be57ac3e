import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import RouteIcon from 'lucide-react-native/icons/route';
import VideoOffIcon from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../components/formatting';
import { Stars } from '../../components/Stars';
import type { Attempt } from '../../core/attempt/attempt';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { PressableRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, RADII, useTheme } from '../../ui/theme';

interface AttemptRowProps {
  readonly attempt: Attempt;
  readonly startTime: string;
  readonly isScored: boolean;
  readonly isBest: boolean;
  readonly onPress: () => void;
  /** The alternative to swiping: a long press, or a screen reader's action. */
  readonly onRequestDelete: () => void;
}

export function AttemptRow({
  attempt,
  startTime,
  isScored,
  isBest,
  onPress,
  onRequestDelete,
}: AttemptRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { score, stars, failReason } = attempt;

  const eventCount = isScored
    ? t('counts.corrections', { count: attempt.corrections })
    : t('counts.curbHits', { count: attempt.curbHits });
  const details =
    failReason === null
      ? `${formatDuration(attempt.durationSec)} • ${eventCount}`
      : `${t('records.notFinished')} • ${t(`failReasons.${failReason}`)}`;
  const rating = isScored ? [t('common.points', { score }), t('common.starRating', { stars })] : [];

  let badgeColors = { color: theme.accent, backgroundColor: theme.accentTint };
  if (isBest) badgeColors = { color: COLORS.white, backgroundColor: COLORS.blue };
  if (failReason !== null)
    badgeColors = { color: theme.errorText, backgroundColor: theme.errorTint };

  return (
    <PressableRow
      testID="attempt-row"
      aria-label={[startTime, ...rating, details].join(', ')}
      accessibilityActions={[{ name: 'delete', label: t('records.delete') }]}
      onAccessibilityAction={onRequestDelete}
      onPress={onPress}
      onLongPress={onRequestDelete}
    >
      <Row gap={12} style={styles.row}>
        <View
          style={[layout.centered, styles.score, { backgroundColor: badgeColors.backgroundColor }]}
        >
          {isScored ? (
            <Text preset="button" color={badgeColors.color}>
              {score}
            </Text>
          ) : (
            <Icon glyph={RouteIcon} color={badgeColors.color} />
          )}
        </View>
        <View style={layout.fill}>
          <Row style={styles.title}>
            <Text preset="bodyBold">{startTime}</Text>
            {isBest && (
              <View style={styles.bestTag}>
                <Text preset="overline" color={COLORS.neutral900}>
                  {t('records.best')}
                </Text>
              </View>
            )}
          </Row>
          <Text preset="caption" color={theme.muted}>
            {details}
          </Text>
        </View>
        <Row gap={2}>
          {isScored && <Stars count={stars} size={15} />}
          <Icon
            glyph={attempt.replayId === null ? VideoOffIcon : ChevronRightIcon}
            color={theme.muted}
            size={18}
          />
        </Row>
      </Row>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingLeft: 14, paddingRight: 10, paddingVertical: 8 },
  score: { minWidth: 46, minHeight: 40, borderRadius: RADII.chip },
  title: { flexWrap: 'wrap', columnGap: 6 },
  bestTag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: COLORS.yellow,
  },
});
