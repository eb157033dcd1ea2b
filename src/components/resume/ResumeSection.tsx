import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Notice from '@/components/Notice';
import SectionActions from '@/components/resume/SectionActions';
import SectionItemRow from '@/components/resume/SectionItemRow';
import TrainingSuggestionRow from '@/components/resume/TrainingSuggestionRow';
import SectionHeader from '@/components/SectionHeader';
import { spacing } from '@/style/theme';
import type { StackParams } from '@/type/navigation';
import type { Resume, ResumeSectionName } from '@contract/resume';

interface ResumeSectionProps {
  section: ResumeSectionName;
  resume: Resume;
}

function ResumeSection({
  section,
  resume,
}: ResumeSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const { profile } = resume;
  const { items, totalCount } = resume[section];
  const suggestions = section === 'training' ? resume.trainingSuggestions : [];
  const title = t(`resume.${section}.title`);
  const isShownWhenEmpty =
    profile.isSelf && (section !== 'measurements' || profile.role === 'player');

  if (totalCount === 0 && !isShownWhenEmpty) {
    return null;
  }
  return (
    <View role="region" aria-label={title}>
      <SectionHeader
        title={title}
        trailing={profile.isSelf && <SectionActions section={section} />}
      />
      <View style={styles.rows}>
        {suggestions.map(suggestion => (
          <TrainingSuggestionRow key={suggestion.id} suggestion={suggestion} />
        ))}
        {items.map(item => (
          <SectionItemRow
            key={item.id}
            section={section}
            item={item}
            isEditable={profile.isSelf}
          />
        ))}
        {totalCount === 0 && suggestions.length === 0 && (
          <EmptyState
            isCompact
            message={t(`resume.${section}.empty`)}
            actionLabel={t(`resume.${section}.addFirst`)}
            onPressAction={() =>
              navigation.navigate('ResumeItemForm', { section })
            }
          />
        )}
        {section === 'games' && totalCount > 0 && items.length === 0 && (
          <EmptyState isCompact message={t('resume.games.noneUpcoming')} />
        )}
        {section === 'games' && !profile.canViewPrivateDetails && (
          <Notice icon="shield" text={t('resume.games.hiddenDetails')} />
        )}
      </View>
      {totalCount > items.length && (
        <Button
          variant="link"
          isCompact
          label={t(`resume.${section}.seeAll`, { total: totalCount })}
          onPress={() =>
            navigation.push('ResumeSectionList', {
              ownerId: profile.id,
              section,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});

export default ResumeSection;
