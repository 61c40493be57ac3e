import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HomeScreen } from '../screens/home/HomeScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import type { TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Icon } from '../ui/Icon';
import { layout, useIsLandscape, useScreenMargin } from '../ui/layout';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Courses', icon: SignpostIcon },
  { name: 'Records', icon: ChartLineIcon },
  { name: 'Settings', icon: SettingsIcon },
] as const;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Courses" component={HomeScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const isLandscape = useIsLandscape();
  const margin = useScreenMargin();
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: theme.card,
          borderColor: theme.border,
          paddingBottom: Math.max(insets.bottom - 10, 0),
          paddingHorizontal: margin,
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? theme.accent : theme.muted;
        // Navigating without parameters clears the Records filter, so it opens on the latest run.
        return (
          <PressableScale
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[layout.centered, styles.tab, isLandscape && styles.landscapeTab]}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: theme.accentTint }]}>
              <Icon glyph={icon} color={color} size={22} />
            </View>
            <Text
              preset={isSelected ? 'captionBold' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, gap: 2, paddingVertical: 7 },
  landscapeTab: { flexDirection: 'row', gap: 8 },
  pill: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: 15 },
});
