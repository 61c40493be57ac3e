import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type PressableProps,
} from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './theme';

const MIN_TITLE_WIDTH = 90;

interface ListRowProps extends PropsWithChildren {
  readonly leading: ReactNode;
  readonly title: string;
  readonly subtitle?: string;
}

/** `children` stand at the trailing end, or on a line of their own when the title needs the room. */
export function ListRow({ leading, title, subtitle, children }: ListRowProps): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={12} style={styles.row}>
      {leading}
      <Row style={styles.content}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text preset="bodyBold">{title}</Text>
          {subtitle !== undefined && (
            <Text preset="caption" color={theme.muted}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </Row>
    </Row>
  );
}

interface ActionRowProps extends ListRowProps {
  readonly onPress: () => void;
  readonly value?: string;
  readonly isBusy?: boolean;
}

export function ActionRow({
  onPress,
  value,
  isBusy = false,
  ...props
}: ActionRowProps): ReactElement {
  const theme = useTheme();
  return (
    <PressableRow
      aria-label={value === undefined ? props.title : `${props.title}: ${value}`}
      accessibilityHint={props.subtitle}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      <ListRow {...props}>
        <Row gap={4}>
          {value !== undefined && <Text color={theme.muted}>{value}</Text>}
          {isBusy ? (
            <ActivityIndicator color={theme.accent} />
          ) : (
            <Icon glyph={ChevronRightIcon} color={theme.muted} />
          )}
        </Row>
      </ListRow>
    </PressableRow>
  );
}

/** A list row that is tinted while it is pressed. */
export function PressableRow(
  props: PressableProps & { readonly 'aria-label': string },
): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => ({ backgroundColor: pressed ? theme.accentTint : theme.card })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: 14, paddingVertical: 4 },
  content: { flex: 1, flexWrap: 'wrap', columnGap: 10 },
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: 3 },
});
