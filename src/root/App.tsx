import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { AppModelContext } from '../state/appModel';
import { FONT_ASSETS } from '../ui/fonts';
import { layout } from '../ui/layout';
import { FontProvider } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { ToastProvider } from '../ui/Toast';
import { CrashState, StartupErrorScreen } from './ErrorScreens';
import { Navigation } from './Navigation';
import { getLanguageTag, useStartup } from './useStartup';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const theme = useTheme();
  const [i18n] = useState(() => createI18n(getLanguageTag('system')));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup(services, i18n);
  const isReady = startup.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: theme.background }]}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <FontProvider>
            <StatusBar style="auto" />
            {isReady && startup.status === 'failed' && (
              <StartupErrorScreen error={startup.error} onRetry={startup.retryStartup} />
            )}
            {isReady && startup.status === 'ready' && (
              <AppModelContext value={startup.model}>
                <QueryClientProvider client={startup.model.queryClient}>
                  <ToastProvider>
                    <ErrorBoundary
                      fallbackRender={({ resetErrorBoundary }) => (
                        <CrashState onLeave={resetErrorBoundary} />
                      )}
                    >
                      <Navigation />
                    </ErrorBoundary>
                  </ToastProvider>
                </QueryClientProvider>
              </AppModelContext>
            )}
          </FontProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
