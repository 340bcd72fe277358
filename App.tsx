import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import AppLoader, {type AppProps} from './components/App/AppLoader';
import CrashScreen from './components/App/CrashScreen';
import {darkColors, lightColors} from './styles/colors';
import {DarkModeContext} from './styles/theme';

export default function App(props: AppProps) {
  const isDarkMode = useColorScheme() === 'dark';
  const {background} = isDarkMode ? darkColors : lightColors;
  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: background}]}>
      <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DarkModeContext value={isDarkMode}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AppLoader {...props} />
          </ErrorBoundary>
        </DarkModeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
