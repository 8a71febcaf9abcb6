import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * The padding that lets a list scroll clear of the keyboard on Android, whose edge-to-edge window
 * does not resize. On iOS it is 0, and the list sets `automaticallyAdjustKeyboardInsets`.
 */
export function useKeyboardInset(): number {
  const [inset, setInset] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setInset(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setInset(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return inset;
}
