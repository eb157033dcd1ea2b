import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, type View } from 'react-native';

import { useDevice } from '@/hooks/useDevice';
import { showToast } from '@/utils/toast';

interface ShareActions {
  shareLink: (link: { title: string; url: string }) => void;
  shareImage: (viewRef: RefObject<View | null>, fileName: string) => void;
  copyLink: (url: string) => void;
  openLink: (url: string) => void;
}

/** Each action works offline and reports a failure in a toast. */
export function useShareActions(): ShareActions {
  const { t } = useTranslation();
  const { sharing, clipboard } = useDevice();
  const showFailure = () => showToast(t('app.errors.unexpected'), 'error');

  return {
    shareLink: link => sharing.shareLink(link).catch(showFailure),
    shareImage: (viewRef, fileName) =>
      sharing.shareViewImage(viewRef, fileName).catch(showFailure),
    copyLink: url =>
      clipboard
        .copyText(url)
        .then(() => showToast(t('sharing.copied'), 'success'), showFailure),
    openLink: url =>
      Linking.openURL(url).catch(() =>
        showToast(t('sharing.noAppForLink'), 'error'),
      ),
  };
}
