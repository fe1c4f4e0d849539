import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/device/createDeviceServices';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
