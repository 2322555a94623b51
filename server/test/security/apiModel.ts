import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { API_DOCUMENT_PATH } from '../../src/api/apiDocument.js';

/** The keywords of JSON Schema that openapi.yaml uses in inputs. */
export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: string[];
  minimum?: number;
  readOnly?: boolean;
  required?: string[];
  properties?: Record<string, Schema>;
  items?: Schema;
  oneOf?: Schema[];
}

interface Parameter {
  $ref?: string;
  name: string;
  in: string;
  required?: boolean;
  schema: Schema;
}

type Security = Record<string, unknown>[];

interface OperationObject {
  security?: Security;
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation {
  title: string;
  method: (typeof METHODS)[number];
  path: string;
  /** Empty for a public operation. */
  credentialKinds: string[];
  isMultipart: boolean;
  /** An object schema with the properties `path`, `query` and `body`. */
  inputSchema: Schema;
}

export interface SampleOptions {
  hasOptionalFields: boolean;
  /** The value of a field that names a record. */
  getRecordId(fieldName: string): string;
  /** Selects one value of each enum, cyclically. */
  enumIndex: number;
}

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
const STRING_CANDIDATES = ['sample', '135790', 'https://klaxa.example/'];

const document: {
  security: Security;
  paths: Record<string, Partial<Record<Operation['method'], OperationObject>>>;
  components: { schemas: Record<string, Schema>; parameters: Record<string, Parameter> };
} = parse(readFileSync(API_DOCUMENT_PATH, 'utf8'));

function resolveReference<Item extends { $ref?: string }>(
  item: Item,
  components: Record<string, Item>,
): Item {
  if (!item.$ref) return item;
  const target = components[item.$ref.split('/').at(-1) ?? ''];
  if (!target) throw new Error(`openapi.yaml has no component ${item.$ref}`);
  return resolveReference(target, components);
}

const resolveSchema = (schema: Schema) => resolveReference(schema, document.components.schemas);

function createParameterSchema({ parameters = [] }: OperationObject, location: string): Schema {
  const matches = parameters
    .map(parameter => resolveReference(parameter, document.components.parameters))
    .filter(parameter => parameter.in === location);
  return {
    type: 'object',
    // An optional query parameter is a filter, which would hide the records under test.
    properties: Object.fromEntries(
      matches.filter(({ required }) => required).map(({ name, schema }) => [name, schema]),
    ),
    required: matches.map(({ name }) => name),
  };
}

export const operations: Operation[] = Object.entries(document.paths).flatMap(([path, item]) =>
  METHODS.flatMap(method => {
    const operation = item[method];
    if (!operation) return [];
    const [mediaType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const properties = {
      path: createParameterSchema(operation, 'path'),
      query: createParameterSchema(operation, 'query'),
      ...(content && { body: content.schema }),
    };
    return {
      title: `${method.toUpperCase()} ${path}`,
      method,
      path,
      credentialKinds: (operation.security ?? document.security).flatMap(Object.keys),
      isMultipart: mediaType === 'multipart/form-data',
      inputSchema: { type: 'object', properties, required: Object.keys(properties) },
    };
  }),
);

function listFrames(schema: Schema): { type: string; schema: Schema }[] {
  const { oneOf, properties, ...rest } = resolveSchema(schema);
  if (oneOf) return oneOf.flatMap(listFrames);
  return (properties?.type?.enum ?? []).map(type => ({
    type,
    schema: { ...rest, properties: { ...properties, type: { enum: [type] } } },
  }));
}

/** One element for each `type` that the app can send after `hello`. */
export const appFrames = listFrames({ $ref: '#/components/schemas/AppFrame' }).filter(
  frame => frame.type !== 'hello',
);

function createString({ format, pattern }: Schema, name: string, options: SampleOptions): string {
  if (name === 'actionId') return randomUUID();
  if (format === 'uuid' || name.endsWith('Id')) return options.getRecordId(name);
  if (format === 'date-time') return new Date().toISOString();
  const text = STRING_CANDIDATES.find(candidate => new RegExp(pattern ?? '').test(candidate));
  if (!text) throw new Error(`No value of STRING_CANDIDATES matches ${name}'s pattern ${pattern}`);
  return text;
}

/** Creates a value that is valid against `reference`. */
export function createSample(reference: Schema, options: SampleOptions, name = ''): unknown {
  const schema = resolveSchema(reference);
  if (schema.enum) return schema.enum[options.enumIndex % schema.enum.length];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([, child]) => !child.readOnly && child.format !== 'binary')
          .filter(([key]) => options.hasOptionalFields || schema.required?.includes(key))
          .map(([key, child]) => [key, createSample(child, options, key)]),
      );
    case 'array':
      return [createSample(schema.items ?? {}, options, name.replace(/s$/, ''))];
    case 'string':
      return createString(schema, name, options);
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      throw new Error(`createSample does not support the schema of "${name}"`);
  }
}

/** The number of `enumIndex` values that reach every value of the schema's enums. */
export function countEnumVariants(reference: Schema): number {
  const schema = resolveSchema(reference);
  const counts = Object.values(schema.properties ?? {}).map(countEnumVariants);
  return Math.max(schema.enum?.length ?? 1, ...counts);
}
