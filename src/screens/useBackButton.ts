import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button on the focused screen. Return `false` to let it go back. */
export function useBackButton(onPress: () => boolean): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isFocused]);
}
