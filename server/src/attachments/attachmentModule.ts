import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { runTransaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import type { ValidatedRequest } from '../http/route.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { findAttachment } from './attachmentRepository.js';
import { addAttachment, canReadParent } from './attachmentService.js';
import { createImageEncoder } from './images.js';

type UploadRequest = ValidatedRequest<Schemas['AttachmentInput']>;

export function createAttachmentModule({ db, alarms }: ServerContext): ServerModule {
  const encodeImage = createImageEncoder();
  const router = Router();

  router.post('/attachments', async (request: UploadRequest, response) => {
    const { parentType, parentId, occurredAt } = request.body;
    const id = request.body.id?.toLowerCase() ?? randomUUID();
    const userId = request.session?.userId;
    const [file] = Array.isArray(request.files) ? request.files : [];
    if (!file) throw new Problem(400, 'invalidRequest', 'file must be a part with a filename');
    if (!(await canReadParent(db, request.body, userId))) {
      throw new Problem(404, 'notFound', `No ${parentType} has the parentId ${parentId}`);
    }
    const images = await encodeImage(file.buffer);
    const attachment = { id, parentType, parentId, userId, occurredAt, ...images };
    const isNew = await runTransaction(db, transaction =>
      addAttachment(transaction, alarms, attachment),
    );
    response.status(isNew ? 201 : 200).json({ remoteKey: id } satisfies Schemas['Attachment']);
  });

  router.get('/attachments/:id', async (request, response) => {
    const { id } = request.params;
    const variant = request.query.variant === 'thumbnail' ? 'thumbnail' : 'full';
    const attachment = await findAttachment(db, id, variant);
    if (!attachment || !(await canReadParent(db, attachment, request.session?.userId))) {
      throw new Problem(404, 'notFound', `No attachment has the id ${id}`);
    }
    response.set('Cache-Control', 'no-store').type('image/jpeg').send(attachment.data);
  });

  return { router };
}
