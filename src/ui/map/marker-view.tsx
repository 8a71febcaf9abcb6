import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Box, Text } from '../primitives';
import { useTheme, type ThemeColor } from '../theme';

export type MarkerAppearance =
  | { kind: 'pin'; icon: IconName; color: ThemeColor; isSelected?: boolean }
  | { kind: 'number'; value: number }
  | { kind: 'station'; caption?: string; captionSide?: 'above' | 'below'; isEmphasised?: boolean }
  | { kind: 'user' };

const Z_INDEXES = { station: 1, user: 2, pin: 3, number: 4, selectedPin: 5 };

/** Depends on the appearance alone, since Android reads a marker's z-index only on creation. */
export function getMarkerZIndex(appearance: MarkerAppearance): number {
  const isSelectedPin = appearance.kind === 'pin' && appearance.isSelected;
  return Z_INDEXES[isSelectedPin ? 'selectedPin' : appearance.kind];
}

const CAPTION_WIDTH = 150;
const CAPTION_HEIGHT = 24;

type DiscProps = {
  size: number;
  color: ThemeColor;
  borderColor?: ThemeColor;
  children?: ReactNode;
};

function Disc({ size, color, borderColor = 'white', children }: DiscProps): ReactNode {
  return (
    <Box
      minWidth={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      borderWidth={2.5}
      borderColor={borderColor}
      backgroundColor={color}
    >
      {children}
    </Box>
  );
}

function StationMarker(props: Extract<MarkerAppearance, { kind: 'station' }>): ReactNode {
  const { caption, captionSide = 'above', isEmphasised } = props;
  const { colors } = useTheme();
  const dot = isEmphasised ? (
    <Disc size={18} color="posterInk" />
  ) : (
    <Disc size={13} color="white" borderColor="posterInk" />
  );
  if (!caption) return dot;

  // The empty box opposite the caption keeps the dot at the centre, where the marker is anchored.
  return (
    <Box
      width={CAPTION_WIDTH}
      alignItems="center"
      flexDirection={captionSide === 'above' ? 'column' : 'column-reverse'}
    >
      <Box height={CAPTION_HEIGHT} justifyContent="center">
        <Text
          variant="captionStrong"
          fontSize={12}
          numberOfLines={1}
          allowFontScaling={false}
          maxWidth={CAPTION_WIDTH}
          paddingHorizontal="xs"
          style={{ backgroundColor: colors.surface, borderRadius: 5, overflow: 'hidden' }}
        >
          {caption}
        </Text>
      </Box>
      {dot}
      <Box height={CAPTION_HEIGHT} />
    </Box>
  );
}

/** A marker's drawing, centred on its position. */
export function MarkerView({ appearance }: { appearance: MarkerAppearance }): ReactNode {
  switch (appearance.kind) {
    case 'pin':
      return (
        <Disc size={appearance.isSelected ? 44 : 32} color={appearance.color}>
          <Icon name={appearance.icon} size={appearance.isSelected ? 24 : 16} color="white" />
        </Disc>
      );
    case 'number':
      return (
        <Disc size={32} color="posterBlue">
          <Text
            variant="captionStrong"
            color="white"
            paddingHorizontal="xs"
            allowFontScaling={false}
          >
            {appearance.value}
          </Text>
        </Disc>
      );
    case 'station':
      return <StationMarker {...appearance} />;
    case 'user':
      return (
        <Box padding="s">
          <Box
            style={StyleSheet.absoluteFill}
            borderRadius="full"
            backgroundColor="accent"
            opacity={0.22}
          />
          <Disc size={20} color="posterBlue" />
        </Box>
      );
  }
}
