import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import Card from '@/components/Card';
import InviteControl from '@/components/hosting/InviteControl';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import { useOwnUser } from '@/hooks/users';
import { colors, radii, spacing } from '@/style/theme';
import { formatAges } from '@/utils/format';
import { formatDistance, joinDetails } from '@contract/formatting';
import type { Candidate } from '@contract/hosting';

interface CandidateCardProps {
  eventId: string;
  candidate: Candidate;
  isOverAge: boolean;
}

function CandidateCard({
  eventId,
  candidate,
  isOverAge,
}: CandidateCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distanceUnit = useOwnUser().data?.distanceUnit;
  const { userId, displayName, age, latestHighlightId } = candidate;
  const name = candidate.isForChild
    ? t('hosting.candidates.childOf', { name: displayName })
    : displayName;
  const town = joinDetails([
    candidate.placeName,
    distanceUnit && formatDistance(candidate.distanceKm, distanceUnit),
  ]);

  return (
    <Card variant="paper" style={styles.card}>
      <ListRow
        hasDivider={false}
        leading={<Avatar user={candidate} />}
        title={name}
        subtitle={joinDetails([
          ...candidate.positions.map(position =>
            t(`labels.position.${position}`),
          ),
          candidate.classLevel &&
            t(`labels.classLevel.${candidate.classLevel}`),
        ])}
        caption={age === null ? town : `${formatAges(age)}\n${town}`}
        trailing={
          <InviteControl
            eventId={eventId}
            userId={userId}
            status={candidate.status}
            label={t('hosting.invitations.invitePerson', { name })}
          />
        }
        onPress={() => navigation.navigate('UserProfile', { userId })}
      />
      <View style={styles.reasons}>
        {isOverAge && (
          <View style={[styles.reason, styles.warning]}>
            <Icon name="triangle-alert" size={13} />
            <AppText variant="captionStrong" style={styles.reasonText}>
              {t('hosting.candidates.overAge')}
            </AppText>
          </View>
        )}
        {candidate.reasons.map(reason => (
          <View key={reason} style={styles.reason}>
            <Icon name="check" size={13} color="deepGreen" />
            <AppText
              variant="captionStrong"
              color="deepGreen"
              style={styles.reasonText}>
              {t(`hosting.candidates.reasons.${reason}`)}
            </AppText>
          </View>
        ))}
      </View>
      {latestHighlightId && (
        <Button
          isCompact
          variant="secondary"
          icon="play"
          label={t('hosting.candidates.watch')}
          aria-label={t('hosting.candidates.watchPerson', { name })}
          onPress={() =>
            navigation.navigate('HighlightPlayer', {
              ownerId: userId,
              highlightId: latestHighlightId,
            })
          }
          style={styles.highlights}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: 2, marginBottom: spacing.md },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  reason: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  warning: { backgroundColor: colors.note },
  reasonText: { flexShrink: 1 },
  highlights: { marginTop: spacing.md },
});

export default memo(CandidateCard);
