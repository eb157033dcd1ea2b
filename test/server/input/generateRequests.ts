import fc from 'fast-check';

import type { Route } from '../../../server/http/route';
import {
  BROKEN_URL_ESCAPES,
  EXTREME_NUMBERS,
  HOSTILE_HEADERS,
  serializeJson,
} from './hostileValues';
import {
  buildMutationArbitrary,
  buildSchemaArbitrary,
  hostileValueArbitrary,
  listFieldPaths,
  sampleValues,
  type KnownValues,
} from './schemaArbitrary';

/** What the requests to one route are aimed at. The first of each list is one that the route accepts. */
export interface RouteTarget {
  tokens: string[];
  values: KnownValues;
  /** Sent in place of an omitted field that the schema leaves optional but the handler needs. */
  defaults: Record<string, unknown>;
  files?: Buffer[];
}

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer;
}

function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : serializeJson(value);
  // Converting to UTF-8 replaces the lone surrogates on which encodeURIComponent throws.
  return encodeURIComponent(Buffer.from(text).toString().slice(0, 4000));
}

function encodeRequest(route: Route, input): RawRequest {
  const path = route.url.replace(/:(\w+)|\*/g, (_, name) =>
    name
      ? encodeUrlValue(input.params?.[name])
      : encodeUrlValue(input.params?.['*']).replaceAll('%2F', '/'),
  );
  // An array becomes a repeated key.
  const query = Object.entries(input.query?.constructor ? input.query : {})
    .slice(0, 50)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) =>
      [value].flat().map(item => `${key}=${encodeUrlValue(item)}`),
    );
  const isJson = input.body !== undefined && !route.fileBody;
  return {
    method: route.method,
    path: query.length > 0 ? `${path}?${query.join('&')}` : path,
    headers: {
      authorization: `Bearer ${input.token}`,
      ...(isJson && { 'content-type': 'application/json' }),
      ...(route.fileBody && { 'content-type': 'application/octet-stream' }),
    },
    body: isJson ? Buffer.from(serializeJson(input.body)) : input.body,
  };
}

function listSchemaParts(route: Route) {
  return ['params', 'query', 'body'].filter(
    part => route[part] && !(part === 'body' && route.fileBody),
  );
}

function applyDefaults(fields: object, { defaults }: RouteTarget) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value === undefined ? defaults[name] : value,
    ]),
  );
}

function buildInputArbitrary(
  route: Route,
  target: RouteTarget,
  isMinimal: boolean,
) {
  const pickFrom = (values: unknown[]) =>
    isMinimal
      ? fc.constant(values[0])
      : fc.oneof(fc.constant(values[0]), fc.constantFrom(...values));
  const parts = listSchemaParts(route).map(part => [
    part,
    buildSchemaArbitrary(route[part], target.values, isMinimal).map(fields =>
      applyDefaults(fields, target),
    ),
  ]);
  return fc.record(
    {
      token: pickFrom(target.tokens),
      ...(route.fileBody && {
        body: pickFrom(target.files ?? [Buffer.from('file')]),
      }),
      ...Object.fromEntries(parts),
    },
    { noNullPrototype: true },
  );
}

/** Sort keys have one value, a value and an id, or an id and several values. */
function buildCursorArbitrary() {
  const value = fc.oneof(
    fc.constantFrom(...EXTREME_NUMBERS),
    hostileValueArbitrary,
  );
  return fc
    .oneof(
      fc.tuple(value),
      { arbitrary: fc.tuple(value, fc.uuid()), weight: 3 },
      fc.tuple(fc.uuid(), value, value),
    )
    .map(sortKey => Buffer.from(serializeJson(sortKey)).toString('base64url'));
}

function buildHeaderMutation(request: RawRequest) {
  const headers = Object.entries(HOSTILE_HEADERS).flatMap(([name, values]) =>
    values.map(value => ({ ...request.headers, [name]: value })),
  );
  return fc.constantFrom(...headers).map(changed => ({ headers: changed }));
}

function buildUrlMutation({ path }: RawRequest) {
  return fc
    .tuple(fc.constantFrom(...BROKEN_URL_ESCAPES), fc.constantFrom(/\?|$/, /$/))
    .map(([escape, position]) => ({
      path: path.replace(position, `${escape}$&`),
    }));
}

/** Truncates the body, or overwrites a few of its bytes. */
function buildBodyMutation({ body = Buffer.from('{}') }: RawRequest) {
  return fc
    .tuple(fc.nat(body.length), fc.uint8Array({ maxLength: 4 }), fc.boolean())
    .map(([offset, bytes, isTruncated]) => ({
      body: Buffer.concat([
        body.subarray(0, offset),
        bytes,
        body.subarray(isTruncated ? body.length : offset + bytes.length),
      ]),
    }));
}

/** Returns a minimal valid request, then a mix of valid and mutated ones that grows with the number of fields. */
export function generateRequests(route: Route, target: RouteTarget) {
  const encode = input => encodeRequest(route, input);
  const inputs = buildInputArbitrary(route, target, false);
  const fieldMutations = listSchemaParts(route).map(part =>
    inputs.chain(input =>
      buildMutationArbitrary(input[part]).map(value =>
        encode({ ...input, [part]: value }),
      ),
    ),
  );
  const encodingMutations = inputs
    .map(encode)
    .chain(request =>
      fc
        .oneof(
          buildHeaderMutation(request),
          buildUrlMutation(request),
          ...(route.method === 'GET' ? [] : [buildBodyMutation(request)]),
        )
        .map(changes => ({ ...request, ...changes })),
    );
  const [minimalInput] = fc.sample(buildInputArbitrary(route, target, true), {
    seed: 1,
    numRuns: 1,
  });
  const forgedCursors = buildCursorArbitrary().map(cursor =>
    encode({ ...minimalInput, query: { ...minimalInput.query, cursor } }),
  );
  const name = `${route.method} ${route.url}`;
  return [
    encode(minimalInput),
    ...sampleValues(
      fc.oneof(inputs.map(encode), encodingMutations, ...fieldMutations),
      2 * listFieldPaths(minimalInput).length,
      name,
    ),
    ...('cursor' in (minimalInput.query ?? {})
      ? sampleValues(forgedCursors, 12, name)
      : []),
  ];
}
