import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export default function useBackButton(onPress, isEnabled) {
  const navigation = useNavigation();
  const isActive = isEnabled && Platform.OS === 'android';
  // The newest listener runs first, so subscribing on each render would overtake an open dialog's.
  const handlePress = useEffectEvent(() => {
    if (!navigation.isFocused()) {
      return false;
    }
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, [isActive]);
}
