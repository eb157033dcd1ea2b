import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import ScopeDialog from '@/components/events/ScopeDialog';
import Notice from '@/components/Notice';
import { useAcceptResponse } from '@/hooks/hosting';
import type { EventDetail } from '@contract/events';
import type { Attendee } from '@contract/hosting';

interface AcceptControlProps {
  event: EventDetail;
  response: Attendee;
}

/** An Accept button on a response to an availability post, which becomes a notice once accepted. */
function AcceptControl({ event, response }: AcceptControlProps): ReactElement {
  const { t } = useTranslation();
  const acceptResponse = useAcceptResponse(event.id, response);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const name = response.displayName;

  if (response.isAccepted) {
    return (
      <Notice icon="circle-check" text={t('hosting.responses.accepted')} />
    );
  }
  return (
    <>
      <Button
        isCompact
        icon="check"
        label={t('hosting.responses.accept')}
        aria-label={t('hosting.responses.acceptPerson', { name })}
        isLoading={acceptResponse.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      <ScopeDialog
        event={event}
        title={t('hosting.responses.acceptTitle', { name })}
        message={t('hosting.responses.acceptMessage')}
        confirmLabel={t('hosting.responses.accept')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={acceptResponse.mutate}
      />
    </>
  );
}

export default AcceptControl;
