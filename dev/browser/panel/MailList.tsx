import type { ReactElement, ReactNode } from 'react';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

import type { Page } from '@contract/common';

const POLL_INTERVAL_MS = 1000;
const MAX_SHOWN_MESSAGES = 30;
const SIGN_IN_CODE_PATTERN = /(?<=^|\s)\d{6}(?=$|[\s.])/;
const URL_PATTERN = /(https?:\/\/\S+)/;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

async function getMail(): Promise<Mail[]> {
  const { data } = await axios.get<Page<Mail>>('/dev/mail');
  return data.items.slice(0, MAX_SHOWN_MESSAGES);
}

function linkUrls(text: string): ReactNode[] {
  return text.split(URL_PATTERN).map((part, index) =>
    URL_PATTERN.test(part) ? (
      <a key={index} href={part} target="_blank">
        {part}
      </a>
    ) : (
      part
    ),
  );
}

function MailList(): ReactElement {
  const { data: messages = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: getMail,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <section className="mail-list">
      <h2>Mailbox</h2>
      {messages.length === 0 && (
        <p>Mail from the server, such as a sign-in code, appears here.</p>
      )}
      {messages.map(({ to, subject, text }, index) => (
        <details key={messages.length - index}>
          <summary>
            <div>
              <strong>{subject}</strong>
              <span>{to}</span>
            </div>
            <code>{text.match(SIGN_IN_CODE_PATTERN)}</code>
          </summary>
          <p>{linkUrls(text)}</p>
        </details>
      ))}
    </section>
  );
}

export default MailList;
