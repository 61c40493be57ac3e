import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, useScreenMargin } from './layout';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './theme';

interface TabScreenProps extends PropsWithChildren {
  readonly title: string;
  /** Shrinks the title and rules the header off, for content that has scrolled under it. */
  readonly isCollapsed?: boolean;
  /** Stands beside the title. */
  readonly accessory?: ReactNode;
}

export function TabScreen({
  title,
  isCollapsed = false,
  accessory,
  children,
}: TabScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const margin = useScreenMargin();
  return (
    <View style={[layout.fill, { backgroundColor: theme.background, paddingTop: insets.top }]}>
      <Row
        gap={8}
        style={[
          styles.header,
          { paddingHorizontal: margin, borderColor: isCollapsed ? theme.border : 'transparent' },
        ]}
      >
        <Text
          role="heading"
          preset={isCollapsed ? 'heading' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layout.fill}
        >
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingTop: 6, borderBottomWidth: 1 },
});
