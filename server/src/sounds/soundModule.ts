import { basename } from 'node:path';
import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { queryRows } from '../db/database.js';
import { Problem } from '../http/problem.js';
import type { ServerContext, ServerModule } from '../serverModule.js';

export function createSoundModule({ db, site }: ServerContext): ServerModule {
  const router = Router();

  router.get('/sound-rules', async (_request, response) => {
    const files = await queryRows<{ path: string; hash: string }>(
      db,
      'SELECT path, hash FROM sound_files',
    );
    const rules = site.current.soundRules.map(({ file: path, ...rule }) => {
      const file = files.find(candidate => candidate.path === path);
      return { ...rule, file: file && { name: basename(file.path), hash: file.hash } };
    });
    response.json({ rules } satisfies Schemas['SiteSoundRules']);
  });

  router.get('/sound-files', async (request, response) => {
    const [file] = await queryRows<{ content: Buffer }>(
      db,
      'SELECT content FROM sound_files WHERE hash = $1 LIMIT 1',
      [request.query.hash],
    );
    if (!file) throw new Problem(404, 'notFound', 'No sound file has this hash');
    response.type('application/octet-stream').send(file.content);
  });

  return { router };
}
