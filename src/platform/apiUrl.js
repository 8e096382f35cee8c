const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** Returns the production API's base URL without a trailing slash. Throws unless it is https. */
export function parseApiUrl(value) {
  const url = value?.trim() ?? '';
  if (!HTTPS_URL_PATTERN.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${url}"`);
  }
  return url.replace(/\/+$/, '');
}
