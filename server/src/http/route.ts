import type { Request } from 'express';

/** A request whose body, path parameters and query the OpenAPI validator has checked. */
export type ValidatedRequest<
  Body = unknown,
  Params = Record<string, string>,
  Query = Request['query'],
> = Request<Params, unknown, Body, Query>;
