import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { useEntranceStyle } from './motion';
import { COLORS, RADII, SPACING, useTheme } from './theme';

const MAX_SHEET_WIDTH = 520;

interface SheetProps extends PropsWithChildren {
  /** Called on a tap outside the sheet. Without it, only the sheet's own buttons close it. */
  readonly onClose?: () => void;
}

/** A bottom sheet that covers its parent view. Render it only while it is open. */
export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const scrimStyle = useEntranceStyle(0);
  const sheetStyle = useEntranceStyle(120);
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.container, { paddingTop: insets.top + 12 }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        {onClose && (
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            style={layout.fill}
          />
        )}
      </Animated.View>
      <Animated.View style={[styles.sheet, { backgroundColor: theme.background }, sheetStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom + 4, SPACING.screenMargin) },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

/** A sheet above everything else, the tab bar included. Android's back button closes it. */
export function ModalSheet(props: Required<SheetProps>): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <Sheet {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { backgroundColor: COLORS.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { padding: SPACING.screenMargin, gap: 14 },
});
