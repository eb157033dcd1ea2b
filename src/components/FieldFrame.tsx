import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import { useErrorScrollTarget } from '@/hooks/useErrorScroll';
import { spacing } from '@/style/theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  /** Shown opposite the label, such as a character count. */
  annotation?: string;
  children: ReactNode;
}

/** The label above a control, and the error or hint below it. */
function FieldFrame({
  label,
  error,
  hint,
  annotation,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const frameRef = useErrorScrollTarget(Boolean(error));

  return (
    <View ref={frameRef} style={[styles.frame, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {annotation ? (
          <AppText variant="caption" color="muted">
            {annotation}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="small" color="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});

export default FieldFrame;
