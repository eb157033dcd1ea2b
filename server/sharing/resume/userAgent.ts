/** Crawlers that imitate a browser still name themselves or give a URL. Cubot is a phone maker. */
const CRAWLER = /(?<!cu)bot|crawler|spider|preview|externalhit|viber|https?:/i;

/** False for the link preview fetcher of a chat app, and for any other automated client. */
export function isBrowserUserAgent(userAgent: string = ''): boolean {
  return userAgent.startsWith('Mozilla/') && !CRAWLER.test(userAgent);
}
