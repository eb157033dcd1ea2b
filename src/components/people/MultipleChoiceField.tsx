import type { ReactElement } from 'react';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import FieldFrame, { type FieldProps } from '@/components/FieldFrame';
import type { Option } from '@/type/option';

interface MultipleChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  /** In the order chosen. */
  value: Value[];
  onChange: (values: Value[]) => void;
}

function MultipleChoiceField<Value extends string>({
  options,
  value: values,
  onChange,
  ...fieldProps
}: MultipleChoiceFieldProps<Value>): ReactElement {
  const toggleValue = (value: Value) =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );

  return (
    <FieldFrame {...fieldProps}>
      <ChipRow>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export default MultipleChoiceField;
