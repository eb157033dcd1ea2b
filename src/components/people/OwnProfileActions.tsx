import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { spacing } from '@/style/theme';
import type { Profile } from '@contract/people';

interface OwnProfileActionsProps {
  profile: Profile;
}

function OwnProfileActions({ profile }: OwnProfileActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openProfileForm = () => navigation.navigate('EditProfile');
  // A former player can still change or clear what they entered.
  const hasPlayerFacts = profile.role === 'player' || hasAnyPlayerFact(profile);

  const editActions: SheetAction[] = [
    {
      label: t('people.edit.basics'),
      description: t('people.edit.basicsDescription'),
      icon: 'user-round',
      onPress: openProfileForm,
    },
    {
      label: t('people.edit.playerFacts'),
      description: t('people.edit.playerFactsDescription'),
      icon: 'id-card',
      onPress: () => navigation.navigate('EditPlayerFacts'),
    },
  ];

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        isCompact
        label={t('people.edit.title')}
        onPress={hasPlayerFacts ? () => setIsMenuOpen(true) : openProfileForm}
        style={styles.button}
      />
      <View style={styles.group}>
        <Button
          variant="secondary"
          isCompact
          icon="share"
          label={t('common.share')}
          aria-label={t('people.profile.shareResume')}
          onPress={() => navigation.navigate('ShareResume')}
          style={styles.button}
        />
        <IconButton
          variant="outlined"
          icon="user-round-search"
          label={t('people.search.title')}
          onPress={() => navigation.navigate('SearchPeople')}
        />
      </View>
      <ActionSheet
        title={t('people.edit.title')}
        actions={editActions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

function hasAnyPlayerFact(profile: Profile): boolean {
  const { positions, bats, throws, level, pitchStyle, openToSub } = profile;
  const { graduationYear, school, gpa, heightInches, weightPounds } = profile;
  return [
    ...positions,
    bats,
    throws,
    level,
    pitchStyle,
    openToSub,
    graduationYear,
    school,
    gpa,
    heightInches,
    weightPounds,
  ].some(Boolean);
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Wraps as one, so that the search button never has a row to itself.
  group: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

export default OwnProfileActions;
