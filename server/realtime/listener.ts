import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 15_000;

interface ListenerOptions {
  pool: Pool;
  logger: Logger;
  handlersByChannel: Record<string, (payload: string) => void>;
  /** Notifications are lost from this call until the listener has reconnected. */
  onDisconnect(): void;
}

/** Holds one pool connection for LISTEN, and replaces it when it fails. */
export class Listener {
  private client: PoolClient | undefined;
  private probeTimer: NodeJS.Timeout | undefined;
  private reconnecting: Promise<void> | undefined;
  private isClosed = false;

  constructor(private readonly options: ListenerOptions) {}

  get isConnected(): boolean {
    return this.client !== undefined;
  }

  async connect(): Promise<void> {
    const { pool, handlersByChannel } = this.options;
    const client = await pool.connect();
    client.on('error', () => this.replaceClient(client));
    client.on('notification', ({ channel, payload = '' }) =>
      handlersByChannel[channel]?.(payload),
    );
    try {
      await client.query("set application_name = 'full-nine-listener'");
      for (const channel of Object.keys(handlersByChannel)) {
        await client.query(`listen ${client.escapeIdentifier(channel)}`);
      }
    } catch (error) {
      client.release(true);
      throw error;
    }
    this.client = client;
    this.startProbing(client);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.reconnecting;
    this.destroyClient();
  }

  /** A connection that only listens would never notice a silent network failure. */
  private startProbing(client: PoolClient): void {
    let isAwaitingReply = false;
    this.probeTimer = setInterval(() => {
      if (isAwaitingReply) {
        this.replaceClient(client);
        return;
      }
      isAwaitingReply = true;
      client.query('select', () => {
        isAwaitingReply = false;
      });
    }, PROBE_INTERVAL_MS);
  }

  private destroyClient(): void {
    clearInterval(this.probeTimer);
    this.client?.release(true);
    this.client = undefined;
  }

  private replaceClient(failedClient: PoolClient): void {
    if (failedClient === this.client) {
      this.destroyClient();
      this.options.onDisconnect();
      this.reconnecting = this.reconnect();
    }
  }

  private async reconnect(): Promise<void> {
    while (!this.isClosed && !this.isConnected) {
      try {
        await this.connect();
      } catch (error) {
        this.options.logger.warn({ err: error }, 'LISTEN connection failed');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }
}
