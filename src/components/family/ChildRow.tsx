import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from '@/components/Avatar';
import ListRow from '@/components/ListRow';
import { formatAges } from '@/utils/format';
import { getAge } from '@contract/age';
import type { FamilyChild } from '@contract/family';

interface ChildRowProps {
  child: FamilyChild;
  onPress?: () => void;
}

function ChildRow({ child, onPress }: ChildRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      variant="card"
      title={child.displayName}
      subtitle={
        child.birthYear === null
          ? undefined
          : formatAges(getAge(child.birthYear, new Date()))
      }
      caption={
        child.isManaged
          ? t('family.children.managed')
          : t('family.children.linked')
      }
      leading={<Avatar user={child} />}
      onPress={onPress}
    />
  );
}

export default ChildRow;
