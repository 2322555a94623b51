const MAX_ADDRESS_LENGTH = 2000;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const MISTYPED_SCHEME_PATTERN = /^https?(:\/?(?![/\d])|\/\/)/i;
const HOSTNAME_PATTERN = /^([a-z\d_-]+(\.[a-z\d_-]+)*\.?|\[[a-f\d:.]+\])$/;
const LOOPBACK_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u2060\ufeff]/g;

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns the base URL, without a trailing slash, for an address as a user types it, or
 * `undefined` if it is not an HTTP address. The default scheme is HTTPS, and HTTP for loopback.
 */
export function normaliseServerAddress(address: string): string | undefined {
  // NFKC converts the full-width characters of Japanese and Chinese keyboards.
  const text = address.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  if (text.length > MAX_ADDRESS_LENGTH || /\s/.test(text)) return undefined;
  if (MISTYPED_SCHEME_PATTERN.test(text)) return undefined;

  const hasScheme = SCHEME_PATTERN.test(text);
  const url = parseUrl(hasScheme ? text : `https://${text}`);
  if (!url || url.username || url.password) return undefined;
  // Expo's URL implementation omits IDNA processing, and with it the lower-casing of the host.
  const hostname = url.hostname.toLowerCase();
  if (!['http:', 'https:'].includes(url.protocol) || !HOSTNAME_PATTERN.test(hostname)) {
    return undefined;
  }
  if (!hasScheme && LOOPBACK_PATTERN.test(hostname)) {
    return normaliseServerAddress(`http://${text}`);
  }
  return `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}`;
}

/** Whether credentials sent to `baseUrl` would cross a network unencrypted. */
export function isCleartextUrl(baseUrl: string): boolean {
  const url = new URL(baseUrl);
  return url.protocol === 'http:' && !LOOPBACK_PATTERN.test(url.hostname);
}

export function getRealtimeUrl(baseUrl: string): string {
  return `${baseUrl.replace(/^http/, 'ws')}/realtime`;
}
