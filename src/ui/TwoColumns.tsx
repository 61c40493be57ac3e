import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer, FOOTER_FADE_HEIGHT } from './Footer';
import { SPACING } from './theme';

const COLUMN_PADDING = 10;

interface TwoColumnsProps extends PropsWithChildren {
  readonly footer: ReactNode;
  readonly details: ReactNode;
}

/** A landscape screen: `children` above `footer` on the left, and `details` on the right. */
export function TwoColumns({ footer, details, children }: TwoColumnsProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.columns,
        {
          paddingTop: insets.top,
          paddingHorizontal: Math.max(insets.left, insets.right, COLUMN_PADDING),
        },
      ]}
    >
      <View style={styles.column}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Footer style={styles.footer}>{footer}</Footer>
      </View>
      <ScrollView
        style={styles.column}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + FOOTER_FADE_HEIGHT },
        ]}
      >
        {details}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: 520 },
  content: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: COLUMN_PADDING,
    paddingTop: 12,
    paddingBottom: FOOTER_FADE_HEIGHT,
  },
  footer: { paddingHorizontal: COLUMN_PADDING },
});
