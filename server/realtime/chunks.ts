/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. The rest is left for the header. */
const CHUNK_LENGTH = 7900;

/**
 * Splits `text` into NOTIFY payloads of the form `origin:index:count:base64`.
 * Sent in one transaction, they reach each listener consecutively and in order.
 */
export function splitIntoChunks(originId: string, text: string): string[] {
  const encoded = Buffer.from(text).toString('base64');
  const count = Math.ceil(encoded.length / CHUNK_LENGTH);
  return Array.from({ length: count }, (_, index) => {
    const start = index * CHUNK_LENGTH;
    return `${originId}:${index}:${count}:${encoded.slice(start, start + CHUNK_LENGTH)}`;
  });
}

/** The returned function takes each payload, and gives the whole text on its last chunk. */
export function createChunkAssembler(
  ignoredOriginId: string,
): (payload: string) => string | undefined {
  let encoded = '';
  return payload => {
    const [originId, index, count, chunk] = payload.split(':');
    if (originId === ignoredOriginId) {
      return undefined;
    }
    encoded = index === '0' ? chunk : encoded + chunk;
    const isLastChunk = Number(index) === Number(count) - 1;
    return isLastChunk ? Buffer.from(encoded, 'base64').toString() : undefined;
  };
}
