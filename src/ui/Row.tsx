import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  readonly gap?: number;
}

/** Lays out its children from left to right, centered vertically. */
export function Row({ gap, style, ...props }: RowProps): ReactElement {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
