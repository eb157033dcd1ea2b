import type { ReactElement } from 'react';

import { MEASUREMENT_SCALES, type Measurement } from '@contract/resume';
import { joinDetails } from '@contract/formatting';
import { usePage } from '../../pages/pageContext';
import type { PublicResume } from './publicResume';
import {
  describeBuild,
  describeSchooling,
  formatCalendarDate,
} from './resumeText';

function MeasurementItem({
  kind,
  value,
  measuredOn,
  measuredBy,
}: Measurement): ReactElement {
  const { t, language } = usePage();
  return (
    <li>
      <strong>{value}</strong>{' '}
      {t(`labels.measurementUnit.${MEASUREMENT_SCALES[kind].unit}`)}
      <div>{t(`labels.measurement.${kind}`)}</div>
      <div className="muted">{formatCalendarDate(measuredOn, language)}</div>
      <div className="muted">{measuredBy}</div>
    </li>
  );
}

export default function ResumeFacts({
  profile,
  measurements,
}: PublicResume): ReactElement | null {
  const page = usePage();
  const { t } = page;
  const positions = joinDetails(
    profile.positions.map(position => t(`labels.position.${position}`)),
  );
  const build = describeBuild(page, profile);
  const schooling = describeSchooling(page, profile);
  if (!positions && !build && !schooling && measurements.length === 0) {
    return null;
  }
  return (
    <section className="facts">
      {positions && <h2>{positions}</h2>}
      {build && <div>{build}</div>}
      {schooling && <div>{schooling}</div>}
      {measurements.length > 0 && (
        <ul className="measurements">
          {measurements.map(measurement => (
            <MeasurementItem key={measurement.id} {...measurement} />
          ))}
        </ul>
      )}
      <p className="self-reported">{t('sharing.resume.selfReported')}</p>
    </section>
  );
}
