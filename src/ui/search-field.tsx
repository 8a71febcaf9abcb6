import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';

import { IconButton } from './button';
import { Icon } from './icon';
import { Row, Text } from './primitives';
import { FLOATING_SHADOW, FONTS, useTheme } from './theme';
import { Touchable } from './touchable';

const FIELD_HEIGHT = 46;
/** The server's limit for a search query. */
const MAX_QUERY_LENGTH = 100;

const FIELD_PROPS = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 's',
  minHeight: FIELD_HEIGHT,
  paddingLeft: 'm',
  borderRadius: 'control',
  backgroundColor: 'surfaceMuted',
} as const;

type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({
  placeholder,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const t = useStrings(commonStrings);
  const { colors, scheme } = useTheme();
  return (
    <Row {...FIELD_PROPS}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: FIELD_HEIGHT,
          padding: 0,
          fontFamily: FONTS.regular,
          fontSize: 16,
          color: colors.text,
        }}
      />
      {value !== '' && (
        <IconButton
          label={t('clearText')}
          icon="close-circle"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

type SearchButtonProps = { placeholder: string; isFloating?: boolean; onPress: () => void };

/** Looks like the search field, and opens a search screen. */
export function SearchButton({ placeholder, isFloating, onPress }: SearchButtonProps): ReactNode {
  return (
    <Touchable
      {...FIELD_PROPS}
      label={placeholder}
      backgroundColor={isFloating ? 'surface' : 'surfaceMuted'}
      style={isFloating && FLOATING_SHADOW}
      onPress={onPress}
    >
      <Icon name="magnify" color="textMuted" />
      <Text color="textMuted" flex={1} paddingRight="m">
        {placeholder}
      </Text>
    </Touchable>
  );
}
