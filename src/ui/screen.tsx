import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, Row, Text } from './primitives';
import { useBottomInset } from './use-bottom-inset';
import { useKeyboardInset } from './use-keyboard-inset';

/** The native header has a fixed height. */
const MAX_HEADER_FONT_SCALE = 1.15;
const BACK_BUTTON_WIDTH = 76;
const HEADER_ACTION_WIDTH = 48;

type ScreenHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
  /** The number of icon buttons in `actions`; the title is shortened to leave room for them. */
  actionCount?: number;
};

/** Configures the native stack header of the enclosing screen, and renders nothing. */
export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  const { title, subtitle, actions, actionCount = actions ? 1 : 0 } = props;
  const navigation = useNavigation();
  const maxWidth =
    useWindowDimensions().width - BACK_BUTTON_WIDTH - actionCount * HEADER_ACTION_WIDTH;

  useLayoutEffect(() => {
    const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
    const options: NativeStackNavigationOptions = {
      title,
      headerTitle: () => (
        <Box maxWidth={maxWidth}>
          <Text variant="headerTitle" role="heading" {...textProps}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" {...textProps}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
      ),
      headerRight: actions ? () => <Row>{actions}</Row> : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, subtitle, actions, maxWidth]);

  return null;
}

type TabHeaderProps = { title: string; overline?: string; action?: ReactNode };

/** The large title at the top of a tab's first screen, below the status bar. */
export function TabHeader({ title, overline, action }: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Box paddingHorizontal="l" paddingBottom="s" style={{ paddingTop: insets.top + 12 }}>
      {overline ? <Text variant="caption">{overline}</Text> : null}
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="s" minHeight={44}>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        {action}
      </Row>
    </Box>
  );
}

/** Scrolling content that clears the home indicator and the keyboard. */
export function ScreenScrollView(props: ScrollViewProps): ReactNode {
  const bottomInset = useBottomInset() + useKeyboardInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      {...props}
      contentContainerStyle={[
        { flexGrow: 1, paddingBottom: bottomInset },
        props.contentContainerStyle,
      ]}
    />
  );
}
