import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import device from './src/device';

const PhoneApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
