import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform, View } from 'react-native';
import useBackButton from '../../src/hooks/useBackButton';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const onPress = jest.fn();
const listeners = new Set();

const EmptyScreen = () => <View />;

function ListScreen({ route }) {
  useBackButton(onPress, route.params.isEnabled);
  return <View />;
}

/** Opens List above Home, so that its listener is newer than the navigator's, as in the app. */
function openList({ isEnabled }) {
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={EmptyScreen} />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Detail" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.navigate('List', { isEnabled }));
}

/** Like Android, calls the listeners newest first until one returns true. */
function pressBack() {
  act(() => {
    [...listeners].reverse().some(listener => listener());
  });
}

const getRouteName = () => navigation.getCurrentRoute().name;

beforeEach(() => {
  onPress.mockClear();
  jest.replaceProperty(Platform, 'OS', 'android');
  // The Jest preset loads the iOS BackHandler, which keeps no listener.
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});

afterEach(() => jest.restoreAllMocks());

test('on the focused screen, back calls onPress instead of leaving', () => {
  openList({ isEnabled: true });

  pressBack();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(getRouteName()).toBe('List');
});

test('on a covered screen, back closes the screen above', () => {
  openList({ isEnabled: true });
  act(() => navigation.navigate('Detail'));

  pressBack();

  expect(onPress).not.toHaveBeenCalled();
  expect(getRouteName()).toBe('List');
});

test('while isEnabled is false, back leaves the screen', () => {
  openList({ isEnabled: false });

  pressBack();

  expect(onPress).not.toHaveBeenCalled();
  expect(getRouteName()).toBe('Home');
});
