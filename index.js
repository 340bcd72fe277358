// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {resolveApiUrl} from './lib/Adapters/apiUrl';
import {createNativeAdapters} from './lib/Adapters/createNativeAdapters';

const adapters = createNativeAdapters();
const apiUrl = resolveApiUrl(API_URL, __DEV__);

function Root() {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
