import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useUpdateSettings } from '../components/useUpdateSettings';
import { BriefScreen } from '../screens/brief/BriefScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { ReplayScreen } from '../screens/replay/ReplayScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import type { StackRoutes } from '../screens/routes';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { useEntitlementVerification } from '../state/usePurchases';
import { useSetting } from '../state/useSetting';
import { useTheme } from '../ui/theme';
import { ScreenErrorBoundary } from './ErrorScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: ['drivingpractice://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Courses: '', Records: 'records', Settings: 'settings' } },
      Brief: 'course/:courseId',
      Drive: 'drive/:courseId',
      NotFound: '*',
    },
  },
  // Without an action, a link replaces the whole stack, so there is never a second Drive screen.
  getActionFromState: () => undefined,
};

export function Navigation(): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const updateSettings = useUpdateSettings();
  const [deferredUrl, setDeferredUrl] = useState<string | null>(null);
  useEntitlementVerification();

  // A link that arrives during the disclaimer opens after it.
  useEffect(() => {
    if (isDisclaimerAccepted) return;
    const subscription = Linking.addEventListener('url', ({ url }) => setDeferredUrl(url));
    return () => subscription.remove();
  }, [isDisclaimerAccepted]);

  if (!isDisclaimerAccepted)
    return <DisclaimerScreen onAccept={() => updateSettings({ disclaimerAccepted: true })} />;

  return (
    <NavigationContainer
      linking={deferredUrl === null ? LINKING : { ...LINKING, getInitialURL: () => deferredUrl }}
      theme={{
        ...DefaultTheme,
        dark: theme.isDark,
        colors: { ...DefaultTheme.colors, background: theme.background },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          animationDuration: isMotionReduced ? 150 : 280,
        }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Brief" component={BriefScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="Disclaimer">
          {({ navigation }) => <DisclaimerScreen onAccept={navigation.goBack} />}
        </Stack.Screen>
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
        {/* The back swipe of iOS would compete with the wheel and the scrubber. */}
        <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
          <Stack.Screen name="Drive" component={DriveScreen} />
          <Stack.Screen
            name="Result"
            component={ResultScreen}
            options={{ presentation: 'transparentModal' }}
          />
          <Stack.Screen
            name="Replay"
            component={ReplayScreen}
            options={{ presentation: 'fullScreenModal' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
