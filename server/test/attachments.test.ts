import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { sendTransition, useTaskSystem } from './support/taskSystem.js';

const getFixture = useTaskSystem();

function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

const jpeg = await createImage().jpeg().toBuffer();

function postAttachment(fields: Record<string, string>, file = jpeg, credential?: string) {
  const { system, mia } = getFixture();
  return system
    .request(credential ?? mia.token)
    .post('/attachments')
    .field({ parentType: 'task', ...fields })
    .attach('file', file, 'photo.jpg');
}

async function readMetadata(path: string) {
  const { system, ben } = getFixture();
  const response = await system
    .request(ben.token)
    .get(path)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
  const body: unknown = response.body;
  if (!Buffer.isBuffer(body)) throw new TypeError(`GET ${path} returned no binary body`);
  return sharp(body).metadata();
}

async function createTaskId() {
  return (await getFixture().createTask()).id;
}

async function getPhotoCount(taskId: string) {
  return (await getFixture().getTask(taskId)).photoCount;
}

/** Uploads a 3,200 × 2,400 px photo with a GPS tag and a 90° rotation, and resolves to its path. */
async function uploadCameraPhoto(): Promise<string> {
  const id = randomUUID();
  const file = await createImage(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  await postAttachment({ id, parentId: await createTaskId() }, file).expect(201, { remoteKey: id });
  return `/attachments/${id}`;
}

it('stores an image as an upright JPEG of 1,600 px', async () => {
  const path = await uploadCameraPhoto();

  expect(await readMetadata(path)).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
});

it("removes an image's EXIF data", async () => {
  const path = await uploadCameraPhoto();

  expect((await readMetadata(path)).exif).toBeUndefined();
});

it('serves a thumbnail of 320 px', async () => {
  const path = await uploadCameraPhoto();

  expect(await readMetadata(`${path}?variant=thumbnail`)).toMatchObject({ width: 320 });
});

it.each(['png', 'webp', 'gif'] as const)('accepts a %s file', async format => {
  const parentId = await createTaskId();

  await postAttachment({ parentId }, await createImage().toFormat(format).toBuffer()).expect(201);

  expect(await getPhotoCount(parentId)).toBe(1);
});

it('lets a source attach a snapshot to an alarm, which updates its recipients', async () => {
  const { system, ben } = getFixture();
  const alarm = await system.raiseAlarm();
  const id = randomUUID();

  await postAttachment({ id, parentType: 'alarm', parentId: alarm.id }, jpeg, system.apiKey).expect(
    201,
  );

  await ben.client.waitForAlarm(alarm.id, ({ version }) => version > alarm.version);
  expect((await system.getAlarm(alarm.id)).timeline.at(-1)).toMatchObject({
    type: 'photoAdded',
    remoteKey: id,
  });
});

it('creates no duplicate when an upload is repeated, also concurrently', async () => {
  const fields = { id: randomUUID(), parentId: await createTaskId() };

  const responses = await Promise.all([postAttachment(fields), postAttachment(fields)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
  expect(await getPhotoCount(fields.parentId)).toBe(1);
});

it('refuses an id that belongs to another parent', async () => {
  const id = randomUUID();
  await postAttachment({ id, parentId: await createTaskId() }).expect(201);

  const response = await postAttachment({ id, parentId: await createTaskId() });

  expect(response.body).toMatchObject({ status: 409, code: 'attachmentExists' });
});

it('stores nothing of an upload that is cut half-way, and accepts its retry', async () => {
  const { system, mia } = getFixture();
  const fields = { id: randomUUID(), parentType: 'task', parentId: await createTaskId() };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([await createImage(1600, 1200).jpeg().toBuffer()]), 'photo.jpg');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const request = createHttpRequest(`${system.server.url}/attachments`, {
    method: 'POST',
    headers: {
      ...Object.fromEntries(encodedForm.headers),
      authorization: `Bearer ${mia.token}`,
      'content-length': body.length,
    },
  });

  await new Promise(resolve => request.write(body.subarray(0, body.length / 2), resolve));
  expect(await getPhotoCount(fields.parentId)).toBe(0);
  await once(request.destroy(), 'error');

  await postAttachment(fields).expect(201);
  expect(await getPhotoCount(fields.parentId)).toBe(1);
});

it('refuses the eleventh photo, also when all arrive at once', async () => {
  const parentId = await createTaskId();

  const responses = await Promise.all(
    Array.from({ length: 11 }, () => postAttachment({ parentId })),
  );

  expect(responses.filter(response => response.status !== 201)).toMatchObject([
    { body: { status: 409, code: 'tooManyAttachments' } },
  ]);
  expect(await getPhotoCount(parentId)).toBe(10);
});

it.each([
  ['text', () => Promise.resolve(Buffer.from('not an image'))],
  ['an empty file', () => Promise.resolve(Buffer.alloc(0))],
  [
    'SVG',
    () =>
      Promise.resolve(
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      ),
  ],
  [
    'a truncated JPEG',
    async () => (await createImage(1600, 1200).jpeg().toBuffer()).subarray(0, 4000),
  ],
])('refuses %s', async (_name, createFile) => {
  const response = await postAttachment({ parentId: await createTaskId() }, await createFile());

  expect(response.body).toMatchObject({ status: 415, code: 'notAnImage' });
});

it('refuses more than 50 megapixels', async () => {
  const file = await createImage(10_000, 5001).png({ compressionLevel: 1 }).toBuffer();

  const response = await postAttachment({ parentId: await createTaskId() }, file);

  expect(response.body).toMatchObject({ status: 413, code: 'imageTooLarge' });
});

it('refuses more than 10 MB and names the limit', async () => {
  const file = Buffer.alloc(10 * 1024 * 1024 + 1);

  const response = await postAttachment({ parentId: await createTaskId() }, file).expect(413);

  expect(response.text).toContain('10485760');
});

it('hides the parent and its images from a non-recipient', async () => {
  const { system, ana } = getFixture();
  const fields = { id: randomUUID(), parentId: await createTaskId() };
  await postAttachment(fields).expect(201);

  const response = await system.request(ana.token).get(`/attachments/${fields.id}`);

  expect(response.body).toMatchObject({ status: 404, code: 'notFound' });
  await system.request().get(`/attachments/${fields.id}`).expect(401);
  await postAttachment({ parentId: fields.parentId }, jpeg, ana.token).expect(404);
});

it('takes a photo for a closed task only if it was added before the closing', async () => {
  const { mia } = getFixture();
  const { id: parentId, createdAt } = await getFixture().createTask();
  await sendTransition(mia, parentId, 'accepted');
  await sendTransition(mia, parentId, 'closedPositive', { comment: 'Done' });

  await postAttachment({ parentId, occurredAt: createdAt }).expect(201);
  const response = await postAttachment({ parentId, occurredAt: new Date().toISOString() });

  expect(response.body).toMatchObject({ status: 409, code: 'taskClosed' });
});
