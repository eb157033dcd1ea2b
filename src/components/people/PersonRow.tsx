import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import Avatar from '@/components/Avatar';
import ListRow from '@/components/ListRow';
import type { StackParams } from '@/type/navigation';
import type { UserSummary } from '@contract/common';

interface PersonRowProps {
  person: UserSummary;
  /** Defaults to the role. */
  detail?: string;
  caption?: string;
  trailing?: ReactNode;
  /** Defaults to opening the profile. */
  onPress?: () => void;
}

function PersonRow({
  person,
  detail,
  caption,
  trailing,
  onPress,
}: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const openProfile = () =>
    navigation.push('UserProfile', { userId: person.id });

  return (
    <ListRow
      leading={<Avatar user={person} />}
      title={person.displayName}
      subtitle={detail ?? t(`labels.role.${person.role}`)}
      caption={caption}
      trailing={trailing}
      onPress={onPress ?? openProfile}
    />
  );
}

export default PersonRow;
