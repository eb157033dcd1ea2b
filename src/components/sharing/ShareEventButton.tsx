import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { useShareActions } from '@/hooks/useShareActions';

interface ShareEventButtonProps {
  title: string;
  url: string;
}

function ShareEventButton({ title, url }: ShareEventButtonProps): ReactElement {
  const { t } = useTranslation();
  const { shareLink } = useShareActions();
  return (
    <Button
      variant="secondary"
      icon="share"
      label={t('common.share')}
      onPress={() => shareLink({ title, url })}
    />
  );
}

export default ShareEventButton;
