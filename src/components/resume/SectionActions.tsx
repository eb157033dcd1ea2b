import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';

import Button from '@/components/Button';
import type { ResumeSectionName } from '@contract/resume';

interface SectionActionsProps {
  section: ResumeSectionName;
}

function SectionActions({ section }: SectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {section === 'games' && (
        <Button
          variant="link"
          icon="file-up"
          isCompact
          label={t('resume.import.action')}
          aria-label={t('resume.import.title')}
          onPress={() => navigation.navigate('ScheduleImport')}
        />
      )}
      <Button
        variant="link"
        icon="circle-plus"
        isCompact
        label={t('common.add')}
        aria-label={t(`resume.${section}.add`)}
        onPress={() => navigation.navigate('ResumeItemForm', { section })}
      />
    </>
  );
}

export default SectionActions;
