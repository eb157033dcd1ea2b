import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ListRow from '@/components/ListRow';
import SectionHeader from '@/components/SectionHeader';
import Toggle from '@/components/Toggle';
import { useUpdateResumeLink } from '@/hooks/sharing';
import { useOwnUser } from '@/hooks/users';
import { spacing } from '@/style/theme';
import type { ResumeLink, ResumeLinkPatch } from '@contract/sharing';

interface ResumeLinkOptionsProps {
  ownerId: string;
  isOwn: boolean;
  link: ResumeLink;
}

function ResumeLinkOptions({
  ownerId,
  isOwn,
  link,
}: ResumeLinkOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useOwnUser().data;
  const updateLink = useUpdateResumeLink(ownerId);
  const options = {
    ...link,
    ...(updateLink.isPending && updateLink.variables),
  };
  const lacksContactDetails =
    isOwn && user && !user.contactEmail && !user.contactPhone;
  const needsGuardian =
    isOwn && link.isOwnerMinor && !link.isGuardian && !link.showGameDetails;

  const renderToggle = (name: keyof ResumeLinkPatch, isEditable: boolean) => (
    <Toggle
      label={t(`sharing.options.${name}.label`)}
      hint={t(`sharing.options.${name}.hint`)}
      value={options[name]}
      isDisabled={!isEditable}
      hasDivider
      onChange={value => updateLink.mutate({ [name]: value })}
    />
  );

  return (
    <View>
      <SectionHeader title={t('sharing.link.contents')} />
      <AppText variant="small" color="muted" style={styles.introduction}>
        {t('sharing.link.alwaysShown')}
      </AppText>
      {renderToggle('showSchool', isOwn)}
      {renderToggle('showContact', isOwn)}
      {options.showContact && lacksContactDetails && (
        <ListRow
          icon="triangle-alert"
          title={t('sharing.link.addContact')}
          caption={t('sharing.link.addContactHint')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
      {renderToggle('showSchedule', isOwn)}
      {link.isOwnerMinor &&
        renderToggle(
          'showGameDetails',
          link.isGuardian || link.showGameDetails,
        )}
      {options.showSchedule && needsGuardian && (
        <ListRow
          icon="shield"
          title={t('sharing.link.askGuardian')}
          caption={t('sharing.link.askGuardianHint')}
          onPress={() => navigation.navigate('Family')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
});

export default ResumeLinkOptions;
