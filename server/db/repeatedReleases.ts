import type { Pool } from 'pg';

type ConnectCallback = Parameters<Pool['connect']>[0];

function limitToOneRelease(callback: ConnectCallback): ConnectCallback {
  let isReleased = false;
  return (error, client, release) =>
    callback(error, client, reason => {
      if (client && !isReleased) {
        isReleased = true;
        release(reason);
      }
    });
}

/**
 * pg throws on a second release of a client. graphile-worker makes one,
 * uncaught, if its connection drops during LISTEN while it stops.
 */
export function ignoreRepeatedReleases(pool: Pool): void {
  const connect = pool.connect.bind(pool);
  pool.connect = ((callback?: ConnectCallback) =>
    callback
      ? connect(limitToOneRelease(callback))
      : connect()) as Pool['connect'];
}
