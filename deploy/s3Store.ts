import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import http, {
  type ClientRequest,
  type IncomingMessage,
  type RequestOptions,
} from 'node:http';
import https from 'node:https';
import { basename, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { urlToHttpOptions } from 'node:url';
import { Client, S3Error } from 'minio';

import type { ByteRange, MediaStore } from '../server/media/store';

const DEFAULT_IDLE_TIMEOUT_MS = 60_000;
const UPLOAD_URL_LIFETIME_SECONDS = 15 * 60;

interface S3Options {
  endpoint: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
  region: string;
  /** Applies until the response starts, because a paused video leaves its download idle. */
  idleTimeoutMs?: number;
}

/** The store commits an object on its last byte, so that byte waits until `source` ends without an error. */
async function* delayLastChunk(
  source: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let previousChunk: Buffer = Buffer.alloc(0);
  for await (const chunk of source) {
    yield previousChunk;
    previousChunk = chunk;
  }
  yield previousChunk;
}

export class S3MediaStore implements MediaStore {
  private readonly client: Client;
  private readonly bucket: string;

  constructor(private readonly options: S3Options) {
    const { hostname, port, protocol } = new URL(options.endpoint);
    this.bucket = options.bucket;
    this.client = new Client({
      endPoint: hostname,
      port: port ? Number(port) : undefined,
      useSSL: protocol === 'https:',
      accessKey: options.accessKey,
      secretKey: options.secretKey,
      region: options.region,
      transport: {
        request: this.openRequest.bind(this) as typeof http.request,
      },
    });
  }

  /** One streamed PUT: the client's `putObject` buffers 64 MB parts and never settles if `source` fails. */
  async writeFile(
    key: string,
    source: Readable,
    sizeBytes: number,
  ): Promise<void> {
    // `source` can fail before the pipeline attaches, which then rejects with that error.
    source.once('error', () => {});
    const url = await this.client.presignedPutObject(
      this.bucket,
      key,
      UPLOAD_URL_LIFETIME_SECONDS,
    );
    const request = this.openRequest({
      ...urlToHttpOptions(new URL(url)),
      method: 'PUT',
      headers: { 'content-length': sizeBytes },
    });
    const checkResponse = async () => {
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      response.resume();
      if (response.statusCode !== 200) {
        request.destroy();
        throw new Error(`S3 PUT failed with status ${response.statusCode}`);
      }
    };
    await Promise.all([
      pipeline(source, delayLastChunk, request),
      checkResponse(),
    ]);
  }

  readFile(key: string, range?: ByteRange): Promise<Readable> {
    return range
      ? this.client.getPartialObject(
          this.bucket,
          key,
          range.start,
          range.end - range.start + 1,
        )
      : this.client.getObject(this.bucket, key);
  }

  async getLocalPath(key: string, tempDirectory: string): Promise<string> {
    const path = join(tempDirectory, basename(key));
    await pipeline(await this.readFile(key), createWriteStream(path));
    return path;
  }

  async getFileSize(key: string): Promise<number | null> {
    try {
      return (await this.client.statObject(this.bucket, key)).size;
    } catch (error) {
      if (error instanceof S3Error && error.code === 'NotFound') {
        return null;
      }
      throw error;
    }
  }

  async copyFile(sourceKey: string, targetKey: string): Promise<void> {
    await this.client.copyObject(
      this.bucket,
      targetKey,
      `/${this.bucket}/${sourceKey}`,
    );
  }

  async deleteFile(key: string): Promise<void> {
    await this.client.removeObject(this.bucket, key);
  }

  async deleteDirectory(directoryKey: string): Promise<void> {
    const objects = this.client.listObjectsV2(
      this.bucket,
      `${directoryKey}/`,
      true,
    );
    for await (const { name } of objects) {
      await this.deleteFile(name);
    }
  }

  private openRequest(
    requestOptions: RequestOptions,
    onResponse?: (response: IncomingMessage) => void,
  ): ClientRequest {
    const { endpoint, idleTimeoutMs: timeout = DEFAULT_IDLE_TIMEOUT_MS } =
      this.options;
    const transport = endpoint.startsWith('https:') ? https : http;
    const request = transport.request(
      { ...requestOptions, timeout },
      onResponse,
    );
    request.once('response', () => request.setTimeout(0));
    request.once('timeout', () => {
      const error = new Error(`S3 request was idle for ${timeout} ms`);
      request.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
    });
    return request;
  }
}
