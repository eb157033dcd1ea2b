import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import Button from '@/components/Button';
import { useSetFollowing } from '@/hooks/people';
import { useConfirm } from '@/hooks/useConfirm';
import { useOwnUser } from '@/hooks/users';
import type { Person } from '@contract/people';

interface FollowButtonProps {
  person: Person;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function FollowButton({
  person,
  isCompact = false,
  style,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { data: ownUser } = useOwnUser();
  const setFollowing = useSetFollowing(person.id);
  const name = person.displayName;

  if (!ownUser || ownUser.id === person.id) {
    return null;
  }

  // Following puts the person in a minor's circle, so a minor first reads what that shares.
  const confirmSharing = () =>
    confirm({
      title: t('people.follow.confirmTitle', { name }),
      message: ownUser.managerId
        ? t('people.follow.confirmForChild', {
            name,
            childName: ownUser.displayName,
          })
        : t('people.follow.confirmForTeen', { name }),
      confirmLabel: t('people.follow.follow'),
    });

  const onPressFollow = async () => {
    if (!ownUser.isMinor || (await confirmSharing())) {
      setFollowing.mutate(true);
    }
  };

  const sharedProps = { isCompact, style, isLoading: setFollowing.isPending };
  if (person.isFollowing) {
    return (
      <Button
        {...sharedProps}
        variant="secondary"
        label={t('people.follow.following')}
        aria-label={t('people.follow.followingName', { name })}
        accessibilityHint={t('people.follow.unfollowHint')}
        onPress={() => setFollowing.mutate(false)}
      />
    );
  }
  return (
    <Button
      {...sharedProps}
      variant={isCompact ? 'tint' : 'primary'}
      icon="plus"
      label={t('people.follow.follow')}
      aria-label={t('people.follow.followName', { name })}
      onPress={onPressFollow}
    />
  );
}

export default FollowButton;
