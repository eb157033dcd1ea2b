import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/style/theme';

interface FieldRowProps {
  /** Columns wrap below this width, which grows with the font scale. */
  minColumnWidth?: number;
  /** Sizes each column by its content instead. */
  isContentSized?: boolean;
  children: ReactNode;
}

/** Equal columns of fields or buttons. */
function FieldRow({
  minColumnWidth = 130,
  isContentSized = false,
  children,
}: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = isContentSized ? 'auto' : minColumnWidth * fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? (
          <View style={[styles.column, { flexBasis }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
