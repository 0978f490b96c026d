import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { Deliver } from '@/dev/outbox';
import { listeningPort } from '@/server/create-server';
import { LOOPBACK, type StandIn } from './stand-in';

export async function startMailServer(deliver: Deliver): Promise<StandIn & { refuseNext(): void }> {
  let refusals = 0;

  async function receive(stream: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<void> {
    const { text = '' } = await PostalMime.parse(await buffer(stream));
    const recipients = envelope.rcptTo.map(({ address }) => address);
    if (refusals > 0) {
      refusals--;
      throw new Error(`No mailbox for ${recipients.join()}`);
    }
    for (const to of recipients) deliver({ to, text: text.trim() });
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) => void receive(stream, session).then(() => done(), done),
  });
  const port = await listeningPort(smtp.listen(0, LOOPBACK));

  return {
    notice: 'E-mail goes to this terminal and /dev/outbox. Set SMTP_HOST to send it.',
    settings: {
      SMTP_HOST: LOOPBACK,
      SMTP_PORT: `${port}`,
      SMTP_USER: '',
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Thinkling <hello@example.com>',
    },
    refuseNext: () => void refusals++,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
