import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Tile from '@/components/Tile';
import { spacing } from '@/style/theme';
import type { Option, OptionValue } from '@/type/option';

interface TilePickerProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function TilePicker<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: TilePickerProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <Tile
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: 64 },
});

export default memo(TilePicker) as typeof TilePicker;
