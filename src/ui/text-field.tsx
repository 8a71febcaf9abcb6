import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, type TextInputProps } from 'react-native';

import { IconText } from './icon-text';
import { Box, Text } from './primitives';
import { FONTS, useTheme } from './theme';

type Props = Omit<TextInputProps, 'style'> & { label: string; error?: string };

/** A labelled field inside a Sheet, which it keeps above the keyboard. */
export function TextField({ label, error, ...inputProps }: Props): ReactNode {
  const { colors, scheme, spacing, borderRadii } = useTheme();

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <Box gap="xs">
      <Text variant="controlStrong">{label}</Text>
      <BottomSheetTextInput
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        style={{
          minHeight: 48,
          paddingHorizontal: spacing.m,
          borderWidth: 1.5,
          borderRadius: borderRadii.control,
          borderColor: error ? colors.danger : colors.accent,
          backgroundColor: colors.surface,
          fontFamily: FONTS.regular,
          fontSize: 16,
          color: colors.text,
        }}
        {...inputProps}
      />
      {error ? <IconText icon="alert-circle-outline" color="danger" text={error} /> : null}
    </Box>
  );
}
