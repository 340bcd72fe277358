import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';
import DialogHost from '../../components/App/DialogHost';
import {ServicesContext} from '../../lib/Hooks/useServices';

const Stack = createNativeStackNavigator();

/** Returns a `wrapper` that mounts its children as a screen. `onNavigate` receives navigation actions. */
export function createWrapper(services, onNavigate = jest.fn()) {
  return function Wrapper({children}) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <NavigationContainer onUnhandledAction={onNavigate}>
            <DialogHost>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Test">{() => children}</Stack.Screen>
              </Stack.Navigator>
            </DialogHost>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}

export function renderScreen(element, services) {
  const onNavigate = jest.fn();
  render(element, {wrapper: createWrapper(services, onNavigate)});
  return {onNavigate};
}
