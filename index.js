import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import device from './src/device';
import refreshGlance from './src/services/glance/refreshGlance';

const PhoneApp = () => <App device={device} />;
const runRefreshTask = () => refreshGlance(device);

AppRegistry.registerComponent(appName, () => PhoneApp);
AppRegistry.registerHeadlessTask('RefreshGlance', () => runRefreshTask);
