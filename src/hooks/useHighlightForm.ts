import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateHighlight } from '@/hooks/highlights';
import { useDevice } from '@/hooks/useDevice';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useVideoUpload, type VideoUpload } from '@/hooks/useVideoUpload';
import type { MediaSource } from '@/type/device';
import { hasErrorCode, RequestError } from '@/utils/requestError';
import {
  highlightFieldsSchema,
  isVideoTooLarge,
  isVideoTooLong,
  type HighlightFields,
} from '@contract/highlights';

interface HighlightForm {
  form: SchemaForm<HighlightFields>;
  upload: VideoUpload;
  videoError: string | undefined;
  pickVideo: (source: MediaSource) => Promise<void>;
}

/** The upload starts as soon as a video is picked, and a submit waits for it. */
export function useHighlightForm(onSaved: () => void): HighlightForm {
  const { t } = useTranslation();
  const { picker } = useDevice();
  const upload = useVideoUpload();
  const createHighlight = useCreateHighlight();
  const [videoError, setVideoError] = useState<string>();

  const pickVideo = async (source: MediaSource) => {
    const result = await picker.pickVideo(source);
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status === 'failed') {
      setVideoError(t(`highlights.pickFailure.${result.reason}`));
    } else if (isVideoTooLong(result.file.durationSec ?? 0)) {
      setVideoError(t('validation.highlights.video_too_long'));
    } else if (isVideoTooLarge(result.file.sizeBytes)) {
      setVideoError(t('validation.highlights.video_too_large'));
    } else {
      setVideoError(undefined);
      upload.start(result.file);
    }
  };

  const saveHighlight = async ({ title }: HighlightFields) => {
    if (!upload.video) {
      setVideoError(videoError ?? t('highlights.upload.videoRequired'));
      return;
    }
    if (
      upload.status === 'error' ||
      hasErrorCode(createHighlight.error, 'upload_expired')
    ) {
      upload.start(upload.video);
    }
    const uploadId = await upload.waitForUploadId();
    if (!uploadId) {
      return;
    }
    try {
      await createHighlight.mutateAsync({ uploadId, title });
      onSaved();
    } catch (error) {
      const isVideoRefused =
        error instanceof RequestError && error.status === 400;
      if (!isVideoRefused) {
        throw error;
      }
      upload.cancel();
      setVideoError(error.message);
    }
  };

  const form = useSchemaForm({
    schema: highlightFieldsSchema,
    initialValues: { title: '' },
    onSubmit: saveHighlight,
  });
  return { form, upload, videoError, pickVideo };
}
