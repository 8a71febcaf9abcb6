import { useState, type ReactNode } from 'react';

import { Chip } from './chip';
import { OptionSheet, type Option } from './option-sheet';

type Props<Value> = {
  /** The sheet's title. */
  title: string;
  /** The chip's text while nothing is selected. */
  placeholder: string;
  /** The first option, which clears the selection. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A filter chip that opens a sheet with one choice. */
export function SelectChip<Value>(props: Props<Value>): ReactNode {
  const { title, placeholder, allLabel, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        kind="menu"
        label={selectedOption?.label ?? placeholder}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
