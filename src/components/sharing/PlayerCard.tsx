import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';

import { DiamondArt, LogoArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import { colors, personalColors, radii, shadows, spacing } from '@/style/theme';
import {
  describeBuild,
  describeProfile,
  describeSides,
} from '@/utils/profileText';
import { getUnitLabel } from '@/utils/resumeText';
import { joinDetails } from '@contract/formatting';
import type { Measurement, Resume } from '@contract/resume';

const MAX_POSITIONS = 2;
const MAX_STATS = 3;

/** The resume's front as a baseball card. It has no school, schedule or contact details. */
function PlayerCard({
  resume: { profile, measurements },
}: {
  resume: Resume;
}): ReactElement {
  const { t } = useTranslation();
  const personalStyle = { backgroundColor: personalColors[profile.color] };
  const positions = joinDetails(
    profile.positions
      .slice(0, MAX_POSITIONS)
      .map(position => t(`labels.position.${position}`)),
  );
  const facts = joinDetails([
    describeSides(t, profile),
    describeBuild(t, profile),
  ]);

  return (
    <View style={styles.card}>
      <View style={[styles.frame, personalStyle]}>
        <View style={styles.portrait}>
          <DiamondArt width={200} height={200} />
          {profile.avatarUrl !== null && (
            <Image
              accessibilityLabel=""
              source={profile.avatarUrl}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.banner}>
          <View style={styles.names}>
            <CardText
              variant="title"
              color="white"
              numberOfLines={2}
              style={styles.name}>
              {profile.displayName}
            </CardText>
            <CardText variant="overline" color="white" numberOfLines={1}>
              {positions || t(`labels.role.${profile.role}`)}
            </CardText>
          </View>
          <LogoArt width={36} height={36} />
        </View>
      </View>
      {profile.graduationYear !== null && (
        <View style={styles.sticker}>
          <CardText variant="hand">
            {t('people.facts.graduation', { year: profile.graduationYear })}
          </CardText>
        </View>
      )}
      {measurements.items.length > 0 && (
        <View style={styles.stats}>
          {measurements.items.slice(0, MAX_STATS).map(measurement => (
            <CardStat key={measurement.id} {...measurement} />
          ))}
        </View>
      )}
      <View>
        <CardText variant="handSmall" isCentered>
          {describeProfile(t, profile)}
        </CardText>
        {facts ? (
          <CardText variant="caption" color="muted" isCentered>
            {facts}
          </CardText>
        ) : null}
      </View>
    </View>
  );
}

function CardStat({ kind, value }: Measurement): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stat}>
      <CardText variant="heading" isCentered>
        {value}
        <CardText variant="caption">{` ${getUnitLabel(t, kind)}`}</CardText>
      </CardText>
      <CardText variant="caption" color="muted" isCentered>
        {t(`labels.measurement.${kind}`)}
      </CardText>
    </View>
  );
}

/** The card becomes an image, so its text ignores the system's text size. */
function CardText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 296,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  frame: { padding: 6, borderRadius: radii.row },
  portrait: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderTopLeftRadius: 48,
    backgroundColor: colors.deepGreen,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
  names: { flex: 1 },
  name: { fontSize: 24, lineHeight: 30 },
  sticker: {
    position: 'absolute',
    top: spacing.xl,
    right: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.note,
    boxShadow: shadows.paper,
    transform: [{ rotate: '5deg' }],
  },
  stats: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  stat: { flexShrink: 1 },
});

export default PlayerCard;
