import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useDevice } from '@/hooks/useDevice';
import { useSetAvatar } from '@/hooks/useSetAvatar';
import { spacing } from '@/style/theme';
import type { MediaSource } from '@/type/device';
import { showToast } from '@/utils/toast';
import type { UserSummary } from '@contract/common';
import { LIMITS } from '@contract/limits';

interface AvatarEditorProps {
  user: UserSummary;
}

/** The acting profile's photo, with a menu that saves a change at once. */
function AvatarEditor({ user }: AvatarEditorProps): ReactElement {
  const { t } = useTranslation();
  const { picker } = useDevice();
  const confirm = useConfirm();
  const setAvatar = useSetAvatar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const pickPhoto = async (source: MediaSource) => {
    const result = await picker.pickPhoto(source);
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status === 'failed') {
      showToast(t(`highlights.pickFailure.${result.reason}`), 'error');
    } else if (result.file.sizeBytes > LIMITS.photoBytes) {
      showToast(t('highlights.photo.tooLarge'), 'error');
    } else {
      setAvatar.mutate(result.file, {
        onSuccess: () => showToast(t('highlights.photo.saved'), 'success'),
      });
    }
  };
  const onPressRemove = async () => {
    const isConfirmed = await confirm({
      title: t('highlights.photo.confirmTitle'),
      message: t('highlights.photo.confirmMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setAvatar.mutate(null);
    }
  };

  const actions: SheetAction[] = [
    {
      label: t('highlights.source.library'),
      icon: 'images',
      onPress: () => pickPhoto('library'),
    },
    {
      label: t('highlights.source.camera'),
      icon: 'camera',
      onPress: () => pickPhoto('camera'),
    },
  ];
  if (user.avatarUrl) {
    actions.push({
      label: t('highlights.photo.remove'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: onPressRemove,
    });
  }

  return (
    <View style={styles.row}>
      <Avatar user={user} size={80} />
      <Button
        variant="tint"
        isCompact
        icon="camera"
        label={t(
          user.avatarUrl ? 'highlights.photo.change' : 'highlights.photo.add',
        )}
        isLoading={setAvatar.isPending}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      />
      <ActionSheet
        title={t('highlights.photo.title')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { flexShrink: 1 },
});

export default AvatarEditor;
