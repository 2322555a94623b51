import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Ajv2020, type ErrorObject } from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import { parse } from 'yaml';
import { z } from 'zod';
import { Problem } from '../http/problem.js';
import type { Schemas } from './types.js';

export const PROTOCOL_VERSION = 1;
export const API_DOCUMENT_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

const { components } = z
  .object({ components: z.object({ schemas: z.record(z.string(), z.unknown()) }) })
  .parse(parse(readFileSync(API_DOCUMENT_PATH, 'utf8')));

const ajv = new Ajv2020({ strict: false });
ajvFormats.default(ajv);
// The default format also accepts a `urn:uuid:` prefix, which PostgreSQL refuses.
ajv.addFormat('uuid', z.regexes.guid);
ajv.addSchema({ components }, 'api');

const frameSchemaShape = z.object({
  properties: z.object({ type: z.object({ enum: z.array(z.string()) }) }),
});

/** Returns the values that a frame schema allows for `type`. */
export function getFrameTypes(schemaName: keyof Schemas): string[] {
  return frameSchemaShape.parse(components.schemas[schemaName]).properties.type.enum;
}

/** Returns a function that validates a value against a component schema, or throws a Problem. */
export function createSchemaParser<Name extends keyof Schemas>(
  schemaName: Name,
): (value: unknown) => Schemas[Name] {
  const isValid = ajv.compile<Schemas[Name]>({ $ref: `api#/components/schemas/${schemaName}` });
  return value => {
    if (isValid(value)) return value;
    throw new Problem(400, 'invalidFrame', formatErrors(isValid.errors ?? []));
  };
}

function formatErrors(errors: ErrorObject[]): string {
  return ajv.errorsText(errors, { dataVar: 'frame' }).slice(0, 500);
}
