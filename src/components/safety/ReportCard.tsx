import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ListRow from '@/components/ListRow';
import ModerationControls from '@/components/safety/ModerationControls';
import { colors, radii, spacing } from '@/style/theme';
import { formatElapsedTime, formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@contract/formatting';
import { REPORT_REASONS, type Report } from '@contract/safety';

interface ReportCardProps {
  report: Report;
}

function ReportCard({ report }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const knownReason = REPORT_REASONS.find(reason => reason === report.reason);
  const isUrgent =
    knownReason === 'child_safety' && report.actions.length === 0;

  return (
    <Card style={[styles.card, isUrgent && styles.urgent]}>
      <View>
        <AppText variant="overline" color={isUrgent ? 'red' : 'deepGreen'}>
          {joinDetails([
            t(`safety.reports.kind.${report.targetKind}`),
            formatElapsedTime(report.createdAt),
          ])}
        </AppText>
        <AppText role="heading" aria-level={2} variant="heading">
          {knownReason ? t(`safety.reason.${knownReason}`) : report.reason}
        </AppText>
        <AppText variant="small" color="muted">
          {t(`safety.reports.source.${report.source}`, {
            name: report.reporterName ?? t('safety.reports.deletedAccount'),
          })}
        </AppText>
      </View>
      {report.details ? (
        <AppText variant="small">{report.details}</AppText>
      ) : null}
      <Snapshot report={report} />
      {report.actions.map(({ action, birthYear, moderatorName, createdAt }) => (
        <AppText key={createdAt} variant="label" color="deepGreen">
          {joinDetails([
            t(`safety.moderation.done.${action}`),
            birthYear?.toString(),
            moderatorName,
            formatTimestamp(createdAt),
          ])}
        </AppText>
      ))}
      <ModerationControls report={report} />
    </Card>
  );
}

function Snapshot({
  report: { snapshot, author },
}: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { authorName, text, imageUrl, videoUrl } = snapshot;
  const authorDetails = author
    ? joinDetails([
        author.birthYear !== null &&
          t('safety.reports.born', { year: author.birthYear }),
        author.isSuspended && t('safety.reports.suspended'),
      ])
    : t('safety.reports.deletedAccount');

  return (
    <View style={styles.snapshot}>
      <ListRow
        title={authorName}
        subtitle={authorDetails}
        onPress={
          author && !author.isSuspended
            ? () => navigation.navigate('UserProfile', { userId: author.id })
            : undefined
        }
      />
      <AppText variant="small" selectable>
        {text}
      </AppText>
      {imageUrl ? (
        <Image
          accessibilityLabel={t('safety.reports.image')}
          source={imageUrl}
          cachePolicy="none"
          contentFit="contain"
          style={styles.image}
        />
      ) : null}
      {videoUrl ? (
        <Button
          icon="play"
          label={t('safety.reports.watch')}
          variant="tint"
          isCompact
          onPress={() => Linking.openURL(videoUrl)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  urgent: { backgroundColor: colors.urgent },
  snapshot: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.white,
  },
  image: {
    aspectRatio: 16 / 9,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});

export default ReportCard;
