import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  buildServer,
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  readDevelopmentSite,
  ServerCli,
} from '../../dev/installation';
import { servePreview } from './servePreview';

async function fillTemplateDatabase(cli: ServerCli) {
  await buildServer();
  await cli.run(['migrate']);
  await Promise.all([cli.installLicence('valid'), cli.applySite(readDevelopmentSite())]);
  await cli.addTestLogins();
}

/** Builds the server, the preview and a template database, which each test copies. */
export default async function prepareTestRun() {
  const stateDirectory = await mkdtemp(join(tmpdir(), 'klaxa-e2e-'));
  const templateName = `klaxa_e2e_${randomBytes(6).toString('hex')}`;
  async function removeTestState() {
    await dropDatabase(templateName);
    await rm(stateDirectory, { recursive: true });
  }

  await createDatabase(templateName);
  try {
    const previewServer = await servePreview(join(stateDirectory, 'preview'));
    await fillTemplateDatabase(new ServerCli(getDatabaseUrl(templateName), stateDirectory));
    Object.assign(process.env, {
      E2E_PREVIEW_URL: previewServer.resolvedUrls.local[0],
      E2E_STATE_DIRECTORY: stateDirectory,
      E2E_TEMPLATE_DATABASE: templateName,
    });
    return () => Promise.all([previewServer.close(), removeTestState()]);
  } catch (error) {
    await removeTestState();
    throw error;
  }
}
