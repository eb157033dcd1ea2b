import { type ReactElement, useState } from 'react';

import ConfirmDialog, {
  type ConfirmDialogProps,
} from '@/components/ConfirmDialog';
import ScopeField from '@/components/events/ScopeField';
import type { EventScope } from '@contract/eventRequests';
import type { EventDetail } from '@contract/events';

interface ScopeDialogProps extends Omit<
  ConfirmDialogProps,
  'onConfirm' | 'children'
> {
  event: EventDetail;
  onConfirm: (scope: EventScope) => void;
}

/** Confirms a host's action, and asks which dates of a series it covers. */
function ScopeDialog({
  event,
  onConfirm,
  ...dialogProps
}: ScopeDialogProps): ReactElement {
  const [scope, setScope] = useState<EventScope>('date');

  const onPressConfirm = () => {
    dialogProps.onClose();
    onConfirm(scope);
  };

  return (
    <ConfirmDialog {...dialogProps} onConfirm={onPressConfirm}>
      <ScopeField event={event} value={scope} onChange={setScope} />
    </ConfirmDialog>
  );
}

export default ScopeDialog;
