let apiUrl = '';

export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/+$/, '');
}

/** The server's base URL, without a trailing slash. */
export function getApiUrl(): string {
  return apiUrl;
}
