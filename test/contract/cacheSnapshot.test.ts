import { dehydrate, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  MAX_SNAPSHOT_LENGTH,
  MAX_STORED_PAGES,
  selectQueriesToStore,
} from '@/utils/cacheSnapshot';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 30 };
const textLengths = fc.array(fc.nat(MAX_SNAPSHOT_LENGTH / 2), { minLength: 1 });

/** Later `values` are newer. Each query's key is its index. */
function buildQueries(values) {
  const client = new QueryClient();
  values.forEach((value, index) =>
    client.setQueryData([index], value, { updatedAt: index + 1 }),
  );
  return dehydrate(client).queries;
}

function selectTextQueries(lengths) {
  return selectQueriesToStore(
    buildQueries(lengths.map(length => 'x'.repeat(length))),
  );
}

test('stored queries never exceed the length limit', () => {
  fc.assert(
    fc.property(textLengths, lengths => {
      const storedText = selectTextQueries(lengths)
        .map(query => JSON.stringify(query))
        .join('');
      expect(storedText.length).toBeLessThanOrEqual(MAX_SNAPSHOT_LENGTH);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the newest query is always stored', () => {
  fc.assert(
    fc.property(textLengths, lengths => {
      expect(selectTextQueries(lengths)[0].queryKey).toEqual([
        lengths.length - 1,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an oversized query does not evict older ones', () => {
  expect(selectTextQueries([10, MAX_SNAPSHOT_LENGTH])).toMatchObject([
    { queryKey: [0] },
  ]);
});

test('a paged query keeps only its first pages', () => {
  const pages = [0, 1, 2, 3, 4, 5];
  const firstPages = pages.slice(0, MAX_STORED_PAGES);

  const [query] = selectQueriesToStore(
    buildQueries([{ pages, pageParams: pages }]),
  );

  expect(query.state.data).toEqual({
    pages: firstPages,
    pageParams: firstPages,
  });
});
