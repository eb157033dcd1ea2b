import type { IconName } from '@/assets/svg';

export type OptionValue = string | number | null;

/** One choice of a select, radio group, segmented control or option sheet. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
}
