import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import CrashBoundary from './src/components/layout/CrashBoundary';
import LanguageProvider from './src/components/providers/LanguageProvider';
import RuntimeProvider from './src/components/providers/RuntimeProvider';
import SettingsProvider from './src/components/providers/SettingsProvider';
import MainNavigator from './src/navigation/MainNavigator';

export default function App({ device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LanguageProvider locale={device.locale}>
          <RuntimeProvider device={device}>
            <SettingsProvider>
              <CrashBoundary>
                <MainNavigator />
              </CrashBoundary>
            </SettingsProvider>
          </RuntimeProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
