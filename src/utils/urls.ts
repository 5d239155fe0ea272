const WEB_URL_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#:\s]+)/i;

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

/** Returns the host of an http(s) URL without credentials, port or "www.", and otherwise ''. */
export function getDisplayHost(url: string): string {
  return WEB_URL_PATTERN.exec(url)?.[1].toLowerCase() ?? '';
}

/**
 * Release builds refuse plain HTTP. A URL that names a port is returned unchanged, because one
 * port does not serve both protocols.
 */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:\/\/([^/?#:]+)(?=[/?#]|$)/i, 'https://$1');
}
