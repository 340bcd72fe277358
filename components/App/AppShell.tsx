import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ServicesContext} from '../../lib/Hooks/useServices';
import type {Services} from '../../lib/Services/appServices';
import {useColors} from '../../styles/theme';
import AppEffects from './AppEffects';
import CrashScreen from './CrashScreen';
import DialogHost from './DialogHost';
import RootNavigator from './RootNavigator';
import ToastHost from './ToastHost';

interface Props {
  services: Services;
}

export default function AppShell({services}: Props) {
  const {background} = useColors();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  // The launch link may have caused the render error, so recovery does not reopen it.
  const [hasRecovered, setHasRecovered] = useState(false);
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  /** Cached data may have caused the render error, so recovery discards it. */
  function resetAfterError(): void {
    setIsNavigationReady(false);
    setHasRecovered(true);
    services.queryClient.clear();
  }

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onReset={resetAfterError}>
          <NavigationContainer
            theme={theme}
            documentTitle={{enabled: false}}
            // A dialog belongs to the screen that opened it.
            onStateChange={services.dialogs.dismissDialog}
            onReady={() => setIsNavigationReady(true)}>
            <DialogHost>
              <RootNavigator />
            </DialogHost>
            <ToastHost />
            {isNavigationReady && (
              <AppEffects shouldOpenInitialUrl={!hasRecovered} />
            )}
          </NavigationContainer>
        </ErrorBoundary>
      </QueryClientProvider>
    </ServicesContext>
  );
}
