import type { ReactElement } from 'react';

interface PolicySectionProps {
  title: string;
  /** Each line is one point. */
  text: string;
}

export default function PolicySection({
  title,
  text,
}: PolicySectionProps): ReactElement {
  const points = text.split('\n');
  return (
    <section>
      <h2>{title}</h2>
      {points.length === 1 ? (
        <p>{text}</p>
      ) : (
        <ul>
          {points.map(point => (
            <li key={point}>{point}</li>
          ))}
        </ul>
      )}
    </section>
  );
}
