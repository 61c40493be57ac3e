import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text, type TextPreset } from './Text';
import { useTheme } from './theme';

interface SectionHeaderProps {
  readonly title: string;
  readonly note?: string;
  readonly preset?: TextPreset;
}

export function SectionHeader({
  title,
  note,
  preset = 'heading',
}: SectionHeaderProps): ReactElement {
  const theme = useTheme();
  return (
    <Row style={styles.header}>
      <Text role="heading" preset={preset}>
        {title}
      </Text>
      {note !== undefined && (
        <Text preset="caption" color={theme.muted}>
          {note}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
