import type { ReactElement } from 'react';

import { usePage } from '../../pages/pageContext';
import type { ResumeRow } from './resumeText';

/** Keeps the largest resume on one sheet of Letter or A4 paper. */
const PRINTED_ROW_COUNT = 5;

interface ResumeListProps {
  title: string;
  rows: ResumeRow[];
}

export default function ResumeList({
  title,
  rows,
}: ResumeListProps): ReactElement | null {
  const { t } = usePage();
  if (rows.length === 0) {
    return null;
  }
  return (
    <section>
      <h2>{title}</h2>
      <ul className="rows">
        {rows.map((row, index) => (
          <li
            key={row.id}
            className={index < PRINTED_ROW_COUNT ? undefined : 'screen-only'}>
            <h3>{row.title}</h3>
            <p className="muted">{row.detail}</p>
            {row.notes && <p className="user-text screen-only">{row.notes}</p>}
          </li>
        ))}
      </ul>
      {rows.length > PRINTED_ROW_COUNT && (
        <p className="muted print-only">
          {t('sharing.resume.moreOnline', {
            rowCount: rows.length - PRINTED_ROW_COUNT,
          })}
        </p>
      )}
    </section>
  );
}
