import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Note from '@/components/Note';
import FactLines from '@/components/people/FactLines';
import MeasurementStats from '@/components/people/MeasurementStats';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { spacing } from '@/style/theme';
import { formatRelativeDay, formatTime } from '@/utils/dates';
import { describePositions, describeSides } from '@/utils/profileText';
import { describeOpponent } from '@/utils/resumeText';
import type { Profile } from '@contract/people';
import type { Game, Resume } from '@contract/resume';

const MAX_NOTE_LINES = 5;

interface FactsCardProps {
  resume: Resume;
  actions: ReactNode;
}

/** The summary of a resume, which overlaps the hero. */
function FactsCard({ resume, actions }: FactsCardProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { profile, games, measurements } = resume;
  const nextGame = games.items.find(
    game => game.startAt === null || Date.parse(game.startAt) > Date.now(),
  );
  const positions = describePositions(t, profile);
  const sides = describeSides(t, profile);
  const hasPlayerFacts = Boolean(positions || sides);
  const hasLead =
    hasPlayerFacts ||
    Boolean(profile.bio) ||
    Boolean(nextGame) ||
    profile.isSelf;
  const bio = profile.bio ? (
    <AppText variant="small">{profile.bio}</AppText>
  ) : null;

  return (
    <Card variant="raised" style={styles.card}>
      {hasLead && (
        <View style={isTextLarge ? styles.stackedLead : styles.lead}>
          <View style={!isTextLarge && styles.leadText}>
            {positions ? (
              <AppText variant="bodyStrong">{positions}</AppText>
            ) : null}
            {sides ? (
              <AppText variant="small" color="muted">
                {sides}
              </AppText>
            ) : null}
            {!hasPlayerFacts && bio}
            {!hasPlayerFacts && profile.isSelf && (
              <FirstFactsButton profile={profile} />
            )}
          </View>
          {nextGame && (
            <View style={!isTextLarge && styles.note}>
              <NextGameNote game={nextGame} />
            </View>
          )}
        </View>
      )}
      <MeasurementStats measurements={measurements.items} />
      {hasPlayerFacts && bio}
      <FactLines
        profile={profile}
        hasMeasurements={measurements.totalCount > 0}
      />
      {actions}
    </Card>
  );
}

function FirstFactsButton({
  profile,
}: {
  profile: Profile;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlayer = profile.role === 'player';

  if (!isPlayer && profile.bio) {
    return null;
  }
  return (
    <Button
      variant="link"
      icon="circle-plus"
      isCompact
      label={
        isPlayer ? t('people.facts.addPositions') : t('people.facts.addBio')
      }
      onPress={() =>
        navigation.navigate(isPlayer ? 'EditPlayerFacts' : 'EditProfile')
      }
      style={styles.firstFactsButton}
    />
  );
}

function NextGameNote({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const day = formatRelativeDay(game.date);
  const start = game.startLocal
    ? `${day}, ${formatTime(game.startLocal).replace(':00', '')}`
    : day;
  const lines = [t('people.facts.nextGame'), start, describeOpponent(t, game)];
  return (
    <Note isCompact text={lines.join('\n')} numberOfLines={MAX_NOTE_LINES} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  lead: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedLead: { gap: spacing.lg },
  leadText: { flex: 1 },
  firstFactsButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -spacing.xs,
  },
  note: { maxWidth: '48%', marginTop: -spacing.xl, marginRight: -spacing.sm },
});

export default FactsCard;
