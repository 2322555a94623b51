import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDataError } from '../db/database.js';
import type { Logger } from '../logger.js';
import { Problem } from './problem.js';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MAX_DETAIL_LENGTH = 1000;
const CODES_BY_STATUS: Record<number, string> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  405: 'methodNotAllowed',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
};

/** The errors of Express, its body parser and the OpenAPI validator. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
  limit: z.number().optional(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});

function describeClientError(error: z.infer<typeof clientErrorSchema>): string {
  if (error.type === 'entity.too.large') return `body must not exceed ${error.limit} bytes`;
  if (error.type === 'entity.parse.failed') return 'body is not valid JSON';
  if (error.message === 'File too large') return `file must not exceed ${MAX_UPLOAD_BYTES} bytes`;
  const descriptions = error.errors?.map(({ path, message }) => `${path} ${message}`);
  return (descriptions?.join('; ') ?? error.message).slice(0, MAX_DETAIL_LENGTH);
}

function findProblem(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;
  if (isDataError(error)) return new Problem(400, 'invalidRequest', 'A value cannot be stored');
  const { data } = clientErrorSchema.safeParse(error);
  if (!data) return undefined;
  const code = CODES_BY_STATUS[data.status] ?? 'invalidRequest';
  return new Problem(data.status, code, describeClientError(data));
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    // A phone that loses its network during an upload is no fault, and reads no response.
    if (request.destroyed && !request.complete) return void response.destroy();
    let problem = findProblem(error);
    if (!problem) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
      problem = new Problem(500, 'internalError', 'The request failed and can be retried');
    }
    if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (problem.retryAfterSec) response.set('Retry-After', String(problem.retryAfterSec));
    response.status(problem.status).type('application/problem+json').json(problem.toDocument());
  };
}
