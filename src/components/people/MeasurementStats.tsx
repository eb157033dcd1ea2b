import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, spacing } from '@/style/theme';
import { getUnitLabel } from '@/utils/resumeText';
import type { Measurement } from '@contract/resume';

const STAT_COUNT = 3;

interface MeasurementStatsProps {
  measurements: Measurement[];
}

function MeasurementStats({
  measurements,
}: MeasurementStatsProps): ReactElement | null {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();

  if (measurements.length === 0) {
    return null;
  }
  return (
    <View style={[styles.stats, isTextLarge && styles.stacked]}>
      {measurements.slice(0, STAT_COUNT).map(({ kind, value }, index) => (
        <View
          key={kind}
          accessible
          style={!isTextLarge && [styles.stat, index > 0 && styles.divider]}>
          <View style={styles.value}>
            <AppText variant="title">{value}</AppText>
            <AppText
              variant="captionStrong"
              color="muted">{` ${getUnitLabel(t, kind)}`}</AppText>
          </View>
          <AppText variant="caption" color="muted" isCentered>
            {t(`labels.measurement.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  stacked: { flexDirection: 'column', gap: spacing.sm },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});

export default MeasurementStats;
