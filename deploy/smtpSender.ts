import { createTransport, type Transporter } from 'nodemailer';

import type { MailMessage, MailSender } from '../server/context';

/** Sign-in waits for its mail, so each timeout is below the app's 15 seconds. */
const TIMEOUTS_MS = {
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  dnsTimeout: 5000,
  socketTimeout: 10_000,
};

/** Nodemailer reads options from the query string, where `smtpUrl` can override each default. */
function addDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = { ...TIMEOUTS_MS, requireTLS: url.password !== '' };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) {
      url.searchParams.set(name, String(value));
    }
  }
  return url.href;
}

export class SmtpSender implements MailSender {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly fromAddress: string,
  ) {
    this.transporter = createTransport(addDefaultOptions(smtpUrl));
  }

  async send({ to, ...message }: MailMessage): Promise<void> {
    await this.transporter.sendMail({
      ...message,
      from: { name: 'Full Nine', address: this.fromAddress },
      to: { name: '', address: to },
    });
  }

  /** Connects and authenticates without sending. */
  async verifyConnection(): Promise<void> {
    await this.transporter.verify();
  }
}
