import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/style/theme';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'raised' | 'paper' | 'tint';
}

function Card({
  variant = 'plain',
  style,
  ...viewProps
}: CardProps): ReactElement {
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  plain: { backgroundColor: colors.card },
  raised: { backgroundColor: colors.white, boxShadow: shadows.card },
  paper: {
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  tint: { backgroundColor: colors.tint },
});

export default Card;
