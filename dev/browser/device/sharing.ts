import { t } from 'i18next';

import type { Sharing } from '@/type/device';
import { showToast } from '@/utils/toast';

function downloadFile(name: string, url: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
}

/** Links go to the clipboard, and files are downloaded. */
export const sharing: Sharing = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast(t('sharing.copied'));
  },
  async shareTextFile({ name, contentType, text }) {
    const blob = new Blob([text], { type: contentType });
    downloadFile(name, URL.createObjectURL(blob));
  },
  async shareViewImage(viewRef, name) {
    const { captureRef } = await import('react-native-view-shot');
    const dataUrl = await captureRef(viewRef, { result: 'data-uri' });
    downloadFile(`${name}.png`, dataUrl);
  },
};
