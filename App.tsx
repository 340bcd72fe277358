import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import AppLoader, {type AppProps} from './components/App/AppLoader';
import CrashScreen from './components/App/CrashScreen';
import {createThemedStyles, useIsDarkMode} from './styles/theme';

export default function App(props: AppProps) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar
          barStyle={useIsDarkMode() ? 'light-content' : 'dark-content'}
        />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <AppLoader {...props} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
