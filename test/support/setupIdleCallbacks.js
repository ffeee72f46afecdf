// React Native provides these on phones, but Node and React Native's Jest preset do not.
global.requestIdleCallback = callback => setTimeout(callback, 0);
global.cancelIdleCallback = clearTimeout;
