import { expect, test } from 'vitest';

import { buildImportRows, resolveRow, updateRow } from '@/utils/importRows';

test('a stored game that one row moves leaves the other row a new game', () => {
  const storedGame = { id: 'stored', startLocal: '2027-04-17T16:00' };
  const items = [1, 2].map(row => ({
    row,
    status: 'ambiguous',
    movedFrom: [storedGame],
  }));
  const rows = buildImportRows({ items, problems: [] }, []);
  expect(updateRow(rows, resolveRow(rows[0], storedGame))).toMatchObject([
    { status: 'changed', isSelected: true, game: { replacesId: 'stored' } },
    { status: 'new', isSelected: true, game: { replacesId: undefined } },
  ]);
});
