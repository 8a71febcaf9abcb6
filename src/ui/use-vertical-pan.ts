import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 5;

/** A ReorderableList's `panGesture`. The default gesture would also capture the swipe back. */
export function useVerticalPan(): PanGesture {
  const [gesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
  );
  return gesture;
}
