import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import UnsavedDataBanner from '../components/layout/UnsavedDataBanner';
import LockGate from '../components/lock/LockGate';
import ActiveCarProvider from '../components/providers/ActiveCarProvider';
import GlanceUpdates from '../components/providers/GlanceUpdates';
import LiveUpdates from '../components/providers/LiveUpdates';
import useIncomingLink from '../hooks/useIncomingLink';
import useSession from '../hooks/useSession';
import ActiveCarGate from './ActiveCarGate';
import DeepLinkHandler from './DeepLinkHandler';
import ScreenPreloader from './ScreenPreloader';
import { CAR_SCREENS, SERVER_SCREENS, SETUP_SCREENS } from './screenTables';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a back swipe starts anywhere by default, also on a chart or a map.
  fullScreenGestureEnabled: false,
};

const renderCarLayout = ({ children }) => (
  <ActiveCarGate>{children}</ActiveCarGate>
);

function renderScreens(screens, layout) {
  return Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      layout={layout}
    />
  ));
}

export default function MainNavigator() {
  const session = useSession();
  const { link, clearLink } = useIncomingLink();
  const { colors, dark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );

  const CarScope = session ? ActiveCarProvider : Fragment;

  const renderStackLayout = ({ children, navigation, state }) => (
    <>
      {children}
      <DeepLinkHandler
        link={link}
        onHandled={clearLink}
        navigation={navigation}
        routes={state.routes}
      />
    </>
  );

  return (
    <>
      {session && <LiveUpdates key={session.key} />}
      <GlanceUpdates />
      <LockGate>
        {/* The key discards every screen of the previous server on a switch. */}
        <NavigationContainer
          key={session?.server.id}
          theme={theme}
          documentTitle={{ enabled: false }}
        >
          <CarScope>
            <Stack.Navigator
              layout={renderStackLayout}
              screenOptions={SCREEN_OPTIONS}
            >
              {renderScreens(session ? SERVER_SCREENS : SETUP_SCREENS)}
              {session && renderScreens(CAR_SCREENS, renderCarLayout)}
            </Stack.Navigator>
            <ScreenPreloader />
          </CarScope>
        </NavigationContainer>
        <UnsavedDataBanner />
      </LockGate>
    </>
  );
}
