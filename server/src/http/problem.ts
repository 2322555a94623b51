import { STATUS_CODES } from 'node:http';
import type { Schemas } from '../api/types.js';

/**
 * A refusal with a stable camelCase `code`. Over HTTP it becomes an RFC 9457 document, and in
 * an action handler an `action.result` with status `refused`.
 */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly retryAfterSec?: number,
  ) {
    super(detail);
    this.name = 'Problem';
  }

  toDocument(): Schemas['Problem'] {
    const { status, code, message: detail, retryAfterSec } = this;
    return { title: STATUS_CODES[status] ?? 'Error', status, code, detail, retryAfterSec };
  }
}
