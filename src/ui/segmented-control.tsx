import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Box, Text } from './primitives';
import { Touchable } from './touchable';

/** A segment with an icon shows only the icon. */
type Segment<Value> = { value: Value; label: string; icon?: IconName };

type Props<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      borderRadius="control"
      backgroundColor="surfaceMuted"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={segment.label}
            label={segment.label}
            role="radio"
            aria-checked={isSelected}
            flex={segment.icon ? undefined : 1}
            alignItems="center"
            justifyContent="center"
            borderRadius="control"
            borderWidth={3}
            borderColor="surfaceMuted"
            backgroundColor={isSelected ? 'selectedSegment' : 'surfaceMuted'}
            onPress={() => onChange(segment.value)}
          >
            {segment.icon ? (
              <Icon name={segment.icon} size={20} color={color} />
            ) : (
              <Text
                variant={isSelected ? 'controlStrong' : 'control'}
                color={color}
                textAlign="center"
              >
                {segment.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Box>
  );
}
