import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused, onBack]);
}
