import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { readBuildSettings } from './src/device/native/buildSettings';
import { MissingServer } from './src/device/native/MissingSetting';
import { createNativeServices } from './src/device/native/services';

const { serverUrl, hasMapsKey } = readBuildSettings();
const services = serverUrl && createNativeServices(serverUrl, hasMapsKey);

function Tidyround() {
  return services ? <App services={services} /> : <MissingServer />;
}

AppRegistry.registerComponent(name, () => Tidyround);
