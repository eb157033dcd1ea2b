import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ChildRow from '@/components/family/ChildRow';
import Notice from '@/components/Notice';
import SectionHeader from '@/components/SectionHeader';
import { spacing } from '@/style/theme';
import type { Family } from '@contract/family';

function ChildrenSection({ family }: { family: Family }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.list}>
        <SectionHeader title={t('family.children.title')} />
        {family.children.length === 0 && (
          <EmptyState isCompact message={t('family.children.empty')} />
        )}
        {family.children.map(child => (
          <ChildRow
            key={child.id}
            child={child}
            onPress={() =>
              navigation.navigate('FamilyMember', { userId: child.id })
            }
          />
        ))}
      </View>
      {family.canAddChild && (
        <Button
          icon="user-plus"
          label={t('family.addChild.title')}
          onPress={() => navigation.navigate('AddChild')}
        />
      )}
      <Notice text={t('family.children.teenHint')} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

export default ChildrenSection;
