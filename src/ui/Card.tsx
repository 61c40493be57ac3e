import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, useTheme } from './theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: theme.card, boxShadow: theme.cardShadow }, style]}
      {...props}
    />
  );
}

/** A card of rows, with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: theme.border }]} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.cardPadding },
  list: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginLeft: 58 },
});
