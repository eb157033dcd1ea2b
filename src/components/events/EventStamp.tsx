import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Stamp from '@/components/Stamp';
import type { EventStampKind } from '@/utils/eventLabels';

const STAMP_COLORS = {
  joined: 'blue',
  responded: 'blue',
  accepted: 'blue',
  pending: 'deepGreen',
  waitlisted: 'deepGreen',
  cancelled: 'red',
  full: 'red',
  filled: 'red',
  past: 'muted',
} as const;

interface EventStampProps {
  kind: EventStampKind;
  size?: number;
  isAnimated?: boolean;
}

function EventStamp({ kind, size, isAnimated }: EventStampProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stamp
      label={t(`events.stamp.${kind}`)}
      color={STAMP_COLORS[kind]}
      size={size}
      isAnimated={isAnimated}
    />
  );
}

export default EventStamp;
