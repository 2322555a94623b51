import { once } from 'node:events';
import { loadConfig } from './config.js';
import { getErrorMessage } from './lib/errors.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer(config, logger);
  logger.info({ url: server.url }, 'Server listening');
  process.on('SIGHUP', () => {
    server.reloadCertificate().then(
      () => logger.info('SIGHUP handled'),
      (error: unknown) => logger.error({ err: error }, 'Certificate reload failed'),
    );
  });

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server stopping');
  await server.stop();
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
