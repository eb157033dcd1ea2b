import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import FieldRow from '@/components/FieldRow';
import QueryContent from '@/components/QueryContent';
import LinkCard from '@/components/sharing/LinkCard';
import ResumeLinkOptions from '@/components/sharing/ResumeLinkOptions';
import RevokeButton from '@/components/sharing/RevokeButton';
import {
  useCreateResumeLink,
  useResumeLink,
  useRevokeResumeLink,
} from '@/hooks/sharing';
import { useShareActions } from '@/hooks/useShareActions';
import type { ResumeLink } from '@contract/sharing';

interface ResumeLinkPanelProps {
  ownerId: string;
  /** False for the guardian of a teen who has their own sign-in. */
  isOwn: boolean;
}

function ResumeLinkPanel({
  ownerId,
  isOwn,
}: ResumeLinkPanelProps): ReactElement {
  const { t } = useTranslation();
  const query = useResumeLink(ownerId);
  const createLink = useCreateResumeLink(ownerId);
  const revokeLink = useRevokeResumeLink(ownerId);
  const { openLink, shareLink } = useShareActions();

  const renderLink = (link: ResumeLink) => (
    <>
      <LinkCard
        title={t('sharing.link.activeTitle')}
        description={t('sharing.link.activeDescription')}
        url={link.url}
        note={{
          headline: String(link.viewCount),
          text: t('sharing.link.views', { count: link.viewCount }),
        }}>
        <FieldRow>
          <Button
            variant="secondary"
            icon="eye"
            label={t('sharing.link.preview')}
            onPress={() => openLink(link.previewUrl)}
          />
          <Button
            icon="share"
            label={t('common.share')}
            onPress={() =>
              shareLink({ title: t('sharing.link.shareTitle'), url: link.url })
            }
          />
        </FieldRow>
      </LinkCard>
      <ResumeLinkOptions ownerId={ownerId} isOwn={isOwn} link={link} />
      <RevokeButton
        warning={t('sharing.link.revokeWarning')}
        isRevoking={revokeLink.isPending}
        onConfirm={revokeLink.mutate}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="qr-code"
      message={t(
        isOwn ? 'sharing.link.invitation' : 'sharing.link.noneForTeen',
      )}
      actionLabel={t('sharing.create')}
      onPressAction={isOwn ? createLink.mutate : undefined}
    />
  );

  return (
    <QueryContent query={query}>
      {link => (link ? renderLink(link) : emptyState)}
    </QueryContent>
  );
}

export default ResumeLinkPanel;
