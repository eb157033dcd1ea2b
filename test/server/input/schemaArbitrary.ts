import fc from 'fast-check';
import * as v from 'valibot';

import {
  EXTREME_DATES,
  EXTREME_NUMBERS,
  HOSTILE_VALUE_GROUPS,
  SPECIAL_TEXTS,
} from './hostileValues';

/** By field name, values that a handler accepts, such as the ids of existing records. */
export type KnownValues = Record<string, unknown[]>;

export const hostileValueArbitrary = fc.oneof(
  ...HOSTILE_VALUE_GROUPS.map(group => fc.constantFrom(...group)),
);

/** The schemas and actions of `schema`, with nested pipes flattened. */
function listPipeItems(schema) {
  return schema.pipe ? schema.pipe.flatMap(listPipeItems) : [schema];
}

/** Values of a scalar `schema` that lie on its bounds or are otherwise unusual. All are valid. */
function listEdgeValues(schema) {
  const items = listPipeItems(schema);
  const bounds = items
    .map(item => item.requirement)
    .filter(requirement => typeof requirement === 'number');
  const options = items.flatMap(item =>
    item.type === 'picklist' ? item.options : (item.literal ?? []),
  );
  const texts = bounds
    .filter(bound => bound >= 0)
    .flatMap(bound => ['a', '🥎', 'ﷺ'].map(text => text.repeat(bound)));
  return [
    ...options,
    true,
    false,
    ...bounds,
    ...EXTREME_NUMBERS,
    ...texts,
    ...SPECIAL_TEXTS,
    ...(texts.length > 0 ? [] : EXTREME_DATES),
  ].filter(value => v.is(schema, value));
}

function buildScalarArbitrary(schema, knownValues: unknown[], isMinimal) {
  const groups = [
    knownValues.filter(value => v.is(schema, value)),
    listEdgeValues(schema),
  ].filter(group => group.length > 0);
  if (groups.length === 0) {
    return fc.uuid();
  }
  return isMinimal
    ? fc.constant(groups[0][0])
    : fc.oneof(...groups.map(group => fc.constantFrom(...group)));
}

/**
 * Generates inputs in which each field is valid on its own. With `isMinimal`,
 * the input has only the required fields, each with its first known value.
 */
export function buildSchemaArbitrary(
  rootSchema,
  knownValues: KnownValues,
  isMinimal = false,
) {
  function buildArbitrary(schema, fieldName: string) {
    if (schema.entries) {
      const fields = Object.entries(schema.entries).map(([name, entry]) => [
        name,
        buildArbitrary(entry, name),
      ]);
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    }
    if (schema.wrapped) {
      const emptyValues = [undefined, null].filter(value =>
        v.is(schema, value),
      );
      return isMinimal
        ? fc.constant(emptyValues[0])
        : fc.oneof(
            { arbitrary: fc.constantFrom(...emptyValues), weight: 2 },
            buildArbitrary(schema.wrapped, fieldName),
          );
    }
    if (schema.item) {
      return fc.array(buildArbitrary(schema.item, fieldName), {
        minLength: 1,
        maxLength: 3,
      });
    }
    if (schema.options?.[0].entries) {
      return fc.oneof(
        ...schema.options.map(option => buildArbitrary(option, fieldName)),
      );
    }
    return buildScalarArbitrary(
      schema,
      knownValues[fieldName] ?? [],
      isMinimal,
    );
  }
  return buildArbitrary(rootSchema, '');
}

function isContainer(value: unknown) {
  return Array.isArray(value) || value?.constructor === Object;
}

/** The path of `value` itself, then those of its fields at any depth. */
export function listFieldPaths(value): string[][] {
  const children = isContainer(value) ? Object.entries(value) : [];
  return [
    [],
    ...children.flatMap(([key, child]) =>
      listFieldPaths(child).map(path => [key, ...path]),
    ),
  ];
}

function replaceField(value, [key, ...rest]: string[], replacement: unknown) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceField(value[key], rest, replacement);
  return copy;
}

/** Generates copies of `value` in which one field, or the whole, is a hostile value. */
export function buildMutationArbitrary(value: unknown) {
  return fc
    .tuple(fc.constantFrom(...listFieldPaths(value)), hostileValueArbitrary)
    .map(([path, replacement]) => replaceField(value, path, replacement));
}

/** FUZZ_SEED selects other inputs, and FUZZ_SCALE multiplies their number. */
export function sampleValues<Value>(
  arbitrary: fc.Arbitrary<Value>,
  count: number,
  name: string,
) {
  const { FUZZ_SEED = '1', FUZZ_SCALE = '1' } = process.env;
  return fc.sample(arbitrary, {
    seed: fc.hash(`${FUZZ_SEED} ${name}`),
    numRuns: count * Number(FUZZ_SCALE),
    unbiased: true,
  });
}
