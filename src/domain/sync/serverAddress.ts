const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export type ServerAddress =
  { url: string; problem?: undefined } | { url?: undefined; problem: 'notAnAddress' | 'needsTls' };

function parse(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** An address as riders type it: the scheme and the last slash are optional. */
export function readServerAddress(typed: string): ServerAddress {
  const text = typed.trim();
  const hasScheme = text.includes('://');
  const url = /\s|:\/(?!\/)/.test(text) ? null : parse(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password || url.search || url.hash) {
    return { problem: 'notAnAddress' };
  }
  const isLoopback = LOOPBACK.test(url.hostname);
  if (url.protocol === 'http:' && !isLoopback) return { problem: 'needsTls' };
  const protocol = isLoopback && !hasScheme ? 'http:' : url.protocol;
  return { url: `${protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}` };
}
