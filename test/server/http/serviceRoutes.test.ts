import { beforeAll, describe, expect, test } from 'vitest';

import { ROUTES } from '../../../server/domains';
import { requireSuccess } from '../support/apiClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test('/health answers without a token', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

describe('/openapi.json', () => {
  let paths, operations;

  beforeAll(async () => {
    ({ paths } = await requireSuccess(server.anonymous.get('/openapi.json')));
    operations = Object.entries(paths).flatMap(([path, pathItem]) =>
      Object.entries(pathItem).map(([method, operation]) => ({
        ...operation,
        path,
        method,
      })),
    );
  });

  function getBodySchema(operation) {
    return operation.requestBody?.content['application/json']?.schema;
  }

  test('has an operation for every other route', () => {
    expect(operations).toHaveLength(ROUTES.length - 1);
  });

  test('declares exactly the path parameters that each path names', () => {
    for (const { path, parameters } of operations) {
      const declared = parameters
        .filter(parameter => parameter.in === 'path')
        .map(parameter => `{${parameter.name}}`);
      expect(declared, path).toEqual(path.match(/\{.+?\}/g) ?? []);
    }
  });

  test('gives every request field a type', () => {
    const fields = operations.flatMap(operation =>
      [
        ...operation.parameters.map(({ name, schema }) => [name, schema]),
        ...Object.entries(getBodySchema(operation)?.properties ?? {}),
      ].map(([name, schema]) => ({ path: operation.path, name, schema })),
    );
    expect(
      fields.filter(
        ({ schema }) => !(schema.type ?? schema.anyOf ?? schema.enum),
      ),
    ).toEqual([]);
  });

  test('gives the required fields and bounds of a body', () => {
    const schema = getBodySchema(paths['/events'].post);
    expect(schema.required).toEqual([
      'type',
      'sport',
      'title',
      'startAt',
      'endAt',
      'placeName',
      'lat',
      'lng',
    ]);
    expect(schema.properties).toMatchObject({
      title: { type: 'string', minLength: 3, maxLength: 80 },
      lat: { type: 'number', minimum: -90, maximum: 90 },
      classLevel: {
        anyOf: [{ enum: expect.arrayContaining(['14U']) }, { type: 'null' }],
      },
    });
  });

  test('describes a numeric query parameter as a number', () => {
    expect(paths['/events'].get.parameters).toContainEqual({
      name: 'limit',
      in: 'query',
      required: false,
      schema: { type: 'integer', minimum: 1, maximum: 100, default: 20 },
    });
  });
});
