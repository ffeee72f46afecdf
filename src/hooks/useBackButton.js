import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export default function useBackButton(onPress, isEnabled = true) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  // The newest listener runs first, so subscribing on each render would overtake an open dialog's.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
