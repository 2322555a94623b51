import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a loopback port. `environment` makes a Klaxa server send to it. */
export async function startMailListener(onMessage: (rawMessage: string) => void) {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      readText(stream).then(message => {
        onMessage(message);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address();
  if (!address || typeof address === 'string') throw new Error(`No port in address ${address}`);
  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${address.port}`,
      MAIL_FROM: 'klaxa@st-anna.example',
    },
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
