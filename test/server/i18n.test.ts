import { expect, test } from 'vitest';

import { getTranslator } from '../../server/i18n';

test.each(['Aces', '{{opponent}}', '$t(pages.appName)', '$& <b>'])(
  'interpolates the value %s literally',
  opponent => {
    expect(getTranslator('en')('sharing.feed.game', { opponent })).toBe(
      `Game vs. ${opponent}`,
    );
  },
);
