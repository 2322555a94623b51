import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type supertest from 'supertest';
import { z } from 'zod';
import { createSample, type Operation, type SampleOptions, type Schema } from './apiModel.js';

const fieldsSchema = z.record(z.string(), z.unknown());
const inputSchema = z.object({
  path: fieldsSchema,
  query: fieldsSchema,
  body: fieldsSchema.optional(),
});

export const SAMPLE_IMAGE = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'red' },
})
  .jpeg()
  .toBuffer();

const MINIMAL_SAMPLE: SampleOptions = {
  hasOptionalFields: false,
  getRecordId: () => randomUUID(),
  enumIndex: 0,
};

export function sendOperation(
  agent: ReturnType<typeof supertest.agent>,
  operation: Operation,
  options = MINIMAL_SAMPLE,
): supertest.Test {
  const input = inputSchema.parse(createSample(operation.inputSchema, options));
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name: string) => String(input.path[name]));
  const request = agent[operation.method](path).query(input.query);
  if (!operation.isMultipart) return request.send(input.body);
  for (const [name, value] of Object.entries(input.body ?? {})) request.field(name, String(value));
  return request.attach('file', SAMPLE_IMAGE, 'photo.jpg');
}

export function createFrame(schema: Schema, options = MINIMAL_SAMPLE) {
  return z
    .looseObject({ type: z.string(), actionId: z.string().optional() })
    .parse(createSample(schema, options));
}
