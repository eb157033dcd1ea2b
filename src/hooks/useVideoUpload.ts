import { useEffect, useRef, useState } from 'react';

import { uploadVideo } from '@/api/uploads';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { PickedVideo } from '@/type/device';

export interface VideoUpload {
  video: PickedVideo | undefined;
  status: 'idle' | 'pending' | 'success' | 'error';
  error: Error | null;
  sentBytes: number;
  /** Replaces any earlier upload. */
  start: (video: PickedVideo) => void;
  cancel: () => void;
  /** Resolves to null if the current upload fails or is cancelled. */
  waitForUploadId: () => Promise<string | null>;
}

/** Runs one upload at a time, and discards it on unmount unless a highlight has used it. */
export function useVideoUpload(): VideoUpload {
  const [sentBytes, setSentBytes] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const resultRef = useRef<Promise<string | null>>(null);
  const mutation = useGuardedMutation({
    mutationFn: ({
      video,
      signal,
    }: {
      video: PickedVideo;
      signal: AbortSignal;
    }) => uploadVideo(video, { signal, onProgress: setSentBytes }),
    hasInlineError: true,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    video: mutation.variables?.video,
    status: mutation.status,
    error: mutation.error,
    sentBytes,
    start(video) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setSentBytes(0);
      resultRef.current = mutation
        .mutateAsync({ video, signal: controllerRef.current.signal })
        .catch(() => null);
    },
    cancel() {
      controllerRef.current?.abort();
      resultRef.current = null;
      mutation.reset();
    },
    waitForUploadId: async () => resultRef.current,
  };
}
