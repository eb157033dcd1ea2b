import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createChunkAssembler,
  splitIntoChunks,
} from '../../../server/realtime/chunks';

const ORIGIN_ID = '00000000-0000-4000-8000-000000000000';
const OPTIONS = { seed: 5, numRuns: 50 };

const textArbitrary = fc
  .tuple(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.integer({ min: 1, max: 3000 }),
  )
  .map(([text, count]) => text.repeat(count));

describe('NOTIFY chunks', () => {
  test('stay under 8,000 bytes', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        splitIntoChunks(ORIGIN_ID, text).forEach(chunk =>
          expect(Buffer.byteLength(chunk)).toBeLessThan(8000),
        );
      }),
      OPTIONS,
    );
  });

  test('reassemble into the texts that were split', () => {
    fc.assert(
      fc.property(fc.array(textArbitrary, { maxLength: 4 }), texts => {
        const assembleChunk = createChunkAssembler('another origin');
        const chunks = texts.flatMap(text => splitIntoChunks(ORIGIN_ID, text));
        expect(chunks.flatMap(chunk => assembleChunk(chunk) ?? [])).toEqual(
          texts,
        );
      }),
      OPTIONS,
    );
  });
});
