import type { ApiSchemas } from '../types';

/**
 * A failed request. `code` is the problem document's code, `unreachable` if no response arrived,
 * `cancelled`, or `unexpectedResponse`. It holds no request data, so it is safe to report.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly status?: number;
  readonly problem?: ApiSchemas['Problem'];

  constructor(code: string, message: string, response?: Pick<ApiError, 'status' | 'problem'>) {
    super(message);
    this.code = code;
    this.status = response?.status;
    this.problem = response?.problem;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return (
      this.status === undefined || this.status < 400 || this.status >= 500 || this.status === 429
    );
  }
}
