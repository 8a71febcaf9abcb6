import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export type Option<Value> = { value: Value; label: string; icon?: IconName };

type OptionRowProps = {
  label: string;
  icon?: IconName;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

const OPTION_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export function OptionRow({ label, icon, role, isSelected, onPress }: OptionRowProps): ReactNode {
  const stateIcon = OPTION_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      title={label}
      icon={icon}
      role={role}
      aria-checked={isSelected}
      minHeight={48}
      trailing={<Icon name={stateIcon} color={isSelected ? 'accent' : 'textMuted'} />}
      onPress={onPress}
    />
  );
}

type OptionSheetProps<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single choice, which closes the sheet. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactNode {
  const { title, options, value, onChange, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <OptionRow
          key={option.label}
          label={option.label}
          icon={option.icon}
          role="radio"
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
