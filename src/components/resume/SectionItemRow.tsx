import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import { useDeleteSectionItem } from '@/hooks/resume';
import { useConfirm } from '@/hooks/useConfirm';
import { spacing } from '@/style/theme';
import { describeSectionItem } from '@/utils/resumeText';
import type { ResumeItems, ResumeSectionName } from '@contract/resume';

interface SectionItemRowProps {
  section: ResumeSectionName;
  item: ResumeItems[ResumeSectionName];
  isEditable: boolean;
}

function SectionItemRow({
  section,
  item,
  isEditable,
}: SectionItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deleteItem = useDeleteSectionItem(section);
  const text = describeSectionItem(t, section, item);
  const { title, subtitle } = text;

  const onPressDelete = async () => {
    const isConfirmed = await confirm({
      title: t('resume.item.confirmDelete'),
      message: `${title}\n${subtitle}`,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteItem.mutate(item.id);
    }
  };

  const buttons = isEditable && (
    <View style={styles.buttons}>
      <IconButton
        icon="pencil"
        color="muted"
        label={t('resume.item.edit', { title })}
        isDisabled={deleteItem.isPending}
        onPress={() =>
          navigation.navigate('ResumeItemForm', { section, itemId: item.id })
        }
      />
      <IconButton
        icon="trash-2"
        color="muted"
        label={t('resume.item.delete', { title })}
        isDisabled={deleteItem.isPending}
        onPress={onPressDelete}
      />
    </View>
  );
  return <ListRow variant="card" {...text} trailing={buttons} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});

export default memo(SectionItemRow);
