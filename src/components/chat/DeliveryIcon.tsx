import type { ReactElement } from 'react';

import Icon from '@/components/Icon';
import type { MessageStatus } from '@/type/chat';

const ICONS = {
  sending: { name: 'clock', color: 'muted' },
  sent: { name: 'check', color: 'muted' },
  read: { name: 'check-check', color: 'deepGreen' },
  failed: { name: 'circle-alert', color: 'red' },
} as const;

function DeliveryIcon({
  status,
}: {
  status: MessageStatus;
}): ReactElement | null {
  return status === 'received' ? null : <Icon {...ICONS[status]} size={15} />;
}

export default DeliveryIcon;
