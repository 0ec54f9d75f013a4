import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@bht/server/src/ports/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './environment';

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: Mail[] = [];

  async function receiveMessage(stream: Readable): Promise<void> {
    const { to = [], subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    messages.unshift({ to: to[0]?.address ?? '', subject, text });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('No such mailbox') : undefined);
    },
    onData(stream, _session, callback) {
      receiveMessage(stream).then(() => callback(), callback);
    },
  });
  const server = smtp.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
