import type { paths } from '../generated/schema';
import type { HttpRequest } from './sendHttpRequest';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type RequestBody<Operation> = Operation extends { requestBody?: infer Message }
  ? Message extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : JsonContent<Message>
  : undefined;

type Parameters<Operation, Location extends 'path' | 'query'> = Operation extends {
  parameters: { [Key in Location]?: infer Values };
}
  ? Values
  : undefined;

export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface RequestOptions<Operation> extends Pick<
  HttpRequest,
  'timeoutMs' | 'signal' | 'onUploadProgress'
> {
  path?: Parameters<Operation, 'path'>;
  query?: Parameters<Operation, 'query'>;
  body?: RequestBody<Operation>;
  headers?: Record<string, string>;
  /** For uploads and history: starts only after the running synchronisation and queued actions. */
  isLowPriority?: boolean;
}

export type ApiOperation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];
