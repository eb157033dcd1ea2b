import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { createCachedFile } from '@/native/cachedFiles';
import type { Sharing } from '@/type/device';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const sharing: Sharing = {
  shareLink: ({ title, url }) => openShareSheet({ title, subject: title, url }),
  async shareTextFile({ name, contentType, text }) {
    const file = createCachedFile(name);
    file.write(text);
    await openShareSheet({ url: file.uri, type: contentType });
  },
  async shareViewImage(viewRef, name) {
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
    });
    const file = createCachedFile(`${name}.png`);
    file.write(base64, { encoding: 'base64' });
    await openShareSheet({ url: file.uri, type: 'image/png' });
  },
};
