import type { Request } from 'express';

export interface ClientOrigin {
  /** The nearest address on the request's path that is not in TRUSTED_PROXIES. */
  address: string;
  /** Whether `address` has forwarded the request, so that the real client is unknown. */
  isUntrustedProxy: boolean;
}

const OTHER_PROXY_HEADERS = ['Forwarded', 'X-Real-IP'];

/** Some load balancers write `192.0.2.1:50312` or `[2001:db8::1]:50312`. */
function removePort(address: string): string {
  return address.replace(/^([\d.]+):\d+$/, '$1').replace(/^\[(.*)\](:\d+)?$/, '$1');
}

export function getClientOrigin(request: Pick<Request, 'ip' | 'ips' | 'get'>): ClientOrigin {
  const hopCount = request.get('X-Forwarded-For')?.split(',').length;
  return {
    address: removePort(request.ip ?? ''),
    isUntrustedProxy:
      hopCount === undefined
        ? OTHER_PROXY_HEADERS.some(name => request.get(name) !== undefined)
        : hopCount > request.ips.length,
  };
}
