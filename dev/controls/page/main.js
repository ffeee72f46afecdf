import { connectDevice, startDevicePanel } from './devicePanel.js';
import { connectExtensions, startExtensionsPanel } from './extensionsPanel.js';
import { startLoggerPanel } from './loggerPanel.js';

const frame = document.querySelector('iframe');

// Each launch of the app creates a new stand-in device.
frame.addEventListener('load', () => {
  window.standIn = frame.contentWindow.standIn;
  connectDevice();
  connectExtensions();
});
frame.src = '/';

startDevicePanel(frame);
startExtensionsPanel();
startLoggerPanel();
