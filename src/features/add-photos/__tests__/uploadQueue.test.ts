import { randomUUID } from 'node:crypto';
import { createProblemReply, type HttpReply } from '../../../../test/stand-in/handleHttpRequest';
import { startTaskPhone, type TaskPhone } from '../../../../test/startTaskPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { enqueueAction } from '../../../entities/pending-action';
import { systemSignedOut } from '../../../entities/system';
import { loadPhoto, type Upload } from '../../../entities/upload';
import type { PhotoTarget } from '../../../shared/navigation';
import { addPhotos, pickPhotos, retryUpload } from '..';
import { RETRY_DELAYS_MS } from '../model/startUploadQueue';

const PHOTO_URI = 'data:image/jpeg,photo-bytes';

let phone: TaskPhone;
let target: PhotoTarget;
let requestBodies: string[];

function answerUploads(createReply: () => HttpReply | Promise<HttpReply>) {
  phone.system.routes.set('POST /attachments', ({ body }) => {
    requestBodies.push(body);
    return createReply();
  });
}

function getUpload(): Upload {
  const [upload] = phone.getState().uploads;
  if (!upload) throw new Error('The store has no upload');
  return upload;
}

const addPhoto = () => phone.runtime.dispatch(addPhotos(target, [PHOTO_URI]));
const waitForState = (state: Upload['state']) => waitUntil(() => getUpload().state === state);
const acceptUploads = () => answerUploads(() => ({ status: 201, body: {} }));

beforeEach(async () => {
  // Behind a sub-path. The stand-in refuses any request without the session token.
  phone = await startTaskPhone({ basePath: '/alarm' });
  const { systemId, id } = await phone.publishTask();
  target = { parent: { systemId, parentType: 'task', parentId: id }, remoteKeys: [] };
  requestBodies = [];
  acceptUploads();
});
afterEach(() => phone.stop());

it('sends the file and keeps only a cached copy, which opens offline', async () => {
  await addPhoto();

  await waitForState('done');
  expect(requestBodies).toEqual([expect.stringContaining('photo-bytes')]);
  expect(await phone.device.files.listPaths()).toEqual([]);
  await phone.setOnline(false);
  expect(await phone.runtime.dispatch(loadPhoto(phone.system.id, getUpload().id, 'full'))).toMatch(
    /^blob:/,
  );
});

it("downloads a colleague's photo once", async () => {
  const id = randomUUID();
  const requestedVariants: unknown[] = [];
  phone.system.routes.set(`GET /attachments/${id}`, ({ url }) => {
    requestedVariants.push(url.searchParams.get('variant'));
    return { body: 'image' };
  });

  await phone.runtime.dispatch(loadPhoto(phone.system.id, id, 'thumbnail'));
  const uri = await phone.runtime.dispatch(loadPhoto(phone.system.id, id, 'thumbnail'));

  expect(uri).toMatch(/^blob:/);
  expect(requestedVariants).toEqual(['thumbnail']);
});

it('retries 3 times with the same id, then fails until a manual retry', async () => {
  answerUploads(() => createProblemReply(500, 'internalError'));
  await addPhoto();

  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await waitUntil(() => getUpload().failureCount === index + 1);
    await phone.advanceClock(delayMs);
  }
  await waitForState('failed');
  expect(requestBodies).toEqual(Array(4).fill(expect.stringContaining(getUpload().id)));

  acceptUploads();
  phone.runtime.dispatch(retryUpload(getUpload()));
  await waitForState('done');
});

it('fails at once, with a notification, when the server refuses the file', async () => {
  answerUploads(() => createProblemReply(415, 'notAnImage'));

  await addPhoto();

  await waitForState('failed');
  expect(getUpload()).toMatchObject({ failureCode: 'notAnImage', failureCount: 1 });
  expect(phone.device.notifications.posted.has(`upload:${target.parent.parentId}`)).toBe(true);
});

it('uses no retry while offline, and sends after a restart', async () => {
  await phone.setOnline(false);
  await addPhoto();
  await phone.advanceClock(120_000);
  await phone.restart();

  await phone.setOnline(true);

  await waitForState('done');
  expect(getUpload().failureCount).toBe(0);
});

it('uses no retry when the server is unreachable but the socket is still open', async () => {
  answerUploads(() => ({ status: 502 }));
  phone.system.routes.set('GET /system', () => ({ status: 502 }));

  await addPhoto();

  await waitUntil(() => requestBodies.length === 1 && getUpload().state === 'pending');
  expect(getUpload().failureCount).toBe(0);
});

it('is pre-empted by an action during a transfer, without using a retry', async () => {
  answerUploads(() => new Promise(() => undefined));
  await addPhoto();
  await waitUntil(() => requestBodies.length === 1);
  acceptUploads();

  await phone.runtime.dispatch(
    enqueueAction(phone.system.id, { type: 'duty.set', isOnDuty: false }),
  );

  await waitUntil(() => phone.getState().pendingActions.length === 0);
  await waitForState('pending');
  await phone.advanceClock(2000);
  await waitForState('done');
  expect(getUpload().failureCount).toBe(0);
});

it('holds the photo of a task until the server has the task', async () => {
  target.parent.parentId = randomUUID();
  await addPhoto();
  expect(getUpload().state).toBe('pending');

  await phone.publishTask({ id: target.parent.parentId });

  await waitForState('done');
});

it('adds no eleventh photo', async () => {
  await phone.setOnline(false);
  target.remoteKeys = Array.from({ length: 8 }, () => randomUUID());
  phone.device.photoLibrary.setSelection([PHOTO_URI, PHOTO_URI, PHOTO_URI]);

  const excessCount = await phone.runtime.dispatch(pickPhotos(target));

  expect(excessCount).toBe(1);
  expect(phone.getState().uploads).toHaveLength(2);
});

it.each([
  ['user', 0],
  ['sessionRevoked', 1],
] as const)(
  'after a sign-out with reason %s keeps %i unsent photos',
  async (reason, expectedCount) => {
    await addPhoto();
    await waitForState('done');
    await phone.setOnline(false);
    await addPhoto();
    const { files, fileCache } = phone.device;

    phone.runtime.dispatch(
      systemSignedOut({ systemId: phone.system.id, userId: phone.system.user.id, reason }),
    );

    await waitUntil(async () => (await fileCache.listPaths()).length === 0);
    expect(await files.listPaths()).toHaveLength(expectedCount);
  },
);
