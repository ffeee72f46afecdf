import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import device from './device';
import { leaveApp, returnToApp } from './device/appState';
import { openUrl } from './device/links';
import { unlockPrompts } from './device/unlockPrompts';
import { getSwitches, setSwitches } from './device/switches';

// The controls page and the flows operate the stand-in device through this object.
window.standIn = {
  device,
  getSwitches,
  leaveApp,
  openUrl,
  returnToApp,
  setSwitches,
  unlockPrompts,
};

const PreviewApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
