import { type ReactElement, useState } from 'react';

import Chip from '@/components/Chip';
import OptionSheet from '@/components/OptionSheet';
import type { Option, OptionValue } from '@/type/option';

interface FilterChipProps<Value extends OptionValue> {
  /** Names the filter: the title of its sheet, and the chip's text while `value` is null. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterChip<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const activeOption =
    value === null ? undefined : options.find(option => option.value === value);

  return (
    <>
      <Chip
        role="button"
        label={activeOption?.label ?? label}
        aria-label={activeOption ? `${label}: ${activeOption.label}` : label}
        isSelected={activeOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export default FilterChip;
