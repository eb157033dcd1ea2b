import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';

import { S3MediaStore } from '../../../deploy/s3Store';

async function createStore(
  handleRequest: RequestListener,
  idleTimeoutMs?: number,
) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return new S3MediaStore({
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    bucket: 'media',
    accessKey: 'access',
    secretKey: 'secret',
    region: 'us-east-1',
    idleTimeoutMs,
  });
}

test('rejects a write that the endpoint refuses', async () => {
  const store = await createStore((request, response) =>
    request.resume().on('end', () => response.writeHead(507).end()),
  );
  await expect(
    store.writeFile('a.jpg', Readable.from(Buffer.alloc(1)), 1),
  ).rejects.toThrow('status 507');
});

test('times out a write that the endpoint never answers', async () => {
  const store = await createStore(() => {}, 50);
  await expect(
    store.writeFile('a.jpg', Readable.from(Buffer.alloc(1)), 1),
  ).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('times out a read that the endpoint never answers', async () => {
  const store = await createStore(() => {}, 50);
  await expect(store.readFile('a.jpg')).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});

test('does not report a file as absent when access is denied', async () => {
  const store = await createStore((_request, response) =>
    response.writeHead(403).end(),
  );
  await expect(store.getFileSize('a.jpg')).rejects.toMatchObject({
    code: 'AccessDenied',
  });
});
