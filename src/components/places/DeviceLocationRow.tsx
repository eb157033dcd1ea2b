import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import { useDevicePlace } from '@/hooks/places';
import { useDevice } from '@/hooks/useDevice';
import { PLACE_RULES, type PlacePurpose } from '@/utils/placePurposes';
import { getErrorMessage } from '@/utils/requestError';
import type { Place } from '@contract/places';

interface DeviceLocationRowProps {
  purpose: PlacePurpose;
  onSelect: (place: Place) => void;
}

/** Its subtitle explains the permission before a press asks for it. */
function DeviceLocationRow({
  purpose,
  onSelect,
}: DeviceLocationRowProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { mutate, isPending, data, error } = useDevicePlace(
    PLACE_RULES[purpose],
  );

  const onPress = () => {
    if (!isPending) {
      mutate(undefined, { onSuccess: ({ place }) => place && onSelect(place) });
    }
  };

  return (
    <>
      <ListRow
        variant="card"
        icon="locate-fixed"
        title={t(isPending ? 'places.location.finding' : 'places.location.use')}
        subtitle={t(`places.location.reason.${purpose}`)}
        hasChevron={false}
        onPress={onPress}
      />
      {error && <Notice tone="error" text={getErrorMessage(error)} />}
      {data?.problem && (
        <Notice
          tone="error"
          text={t(`places.location.problem.${data.problem}`)}
        />
      )}
      {data?.problem === 'blocked' && (
        <Button
          variant="link"
          label={t('places.location.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      )}
    </>
  );
}

export default DeviceLocationRow;
