import type { MailMessage, MailSender } from '../../server/context';

const MAX_STORED_MESSAGES = 10_000;

/** Stand-in for SMTP that keeps the newest messages in memory. */
export class Mailbox implements MailSender {
  private readonly messages: MailMessage[] = [];

  async send(message: MailMessage): Promise<void> {
    this.messages.unshift(message);
    this.messages.splice(MAX_STORED_MESSAGES);
  }

  /** Newest first. Without `to`, lists every recipient's messages. */
  listMessages(to?: string): MailMessage[] {
    const recipient = to?.trim().toLowerCase();
    return this.messages.filter(
      message => !recipient || message.to === recipient,
    );
  }
}
