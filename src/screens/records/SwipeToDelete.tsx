import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { COLORS, RADII, useTheme } from '../../ui/theme';

interface SwipeToDeleteProps extends PropsWithChildren {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onDelete: () => void;
}

/** One row of a card-shaped list. A swipe to the left reveals its Delete button. */
export function SwipeToDelete({
  isFirst,
  isLast,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);

  const renderDeleteButton = (): ReactElement => (
    <View style={styles.action}>
      {isRevealed && (
        <PressableScale
          aria-label={t('records.delete')}
          onPress={onDelete}
          style={[layout.fill, layout.centered]}
        >
          <Icon glyph={Trash2Icon} color={COLORS.white} />
          <Text preset="captionBold" color={COLORS.white} numberOfLines={1}>
            {t('records.delete')}
          </Text>
        </PressableScale>
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.row,
        { borderColor: theme.border },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <Swipeable
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={() => setIsRevealed(true)}
        onSwipeableClose={() => setIsRevealed(false)}
      >
        {children}
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderBottomWidth: 1 },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    borderBottomWidth: 0,
  },
  action: { width: 80, backgroundColor: COLORS.red },
});
