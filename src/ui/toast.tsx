import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Row, Text } from './primitives';
import { FLOATING_SHADOW, MOTION_MS } from './theme';
import { Touchable } from './touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar. */
const BOTTOM_OFFSET = 68;

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const useToastStore = create<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      key={message}
      entering={FadeInDown.duration(MOTION_MS)}
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        bottom: insets.bottom + BOTTOM_OFFSET,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Row
        role="alert"
        minHeight={48}
        paddingHorizontal="l"
        gap="l"
        borderRadius="control"
        backgroundColor="text"
        style={FLOATING_SHADOW}
      >
        <Text variant="control" color="background" flex={1} paddingVertical="m">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            justifyContent="center"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="controlStrong" color="background" textDecorationLine="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Animated.View>
  );
}
