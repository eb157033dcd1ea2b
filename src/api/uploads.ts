import { apiClient } from '@/api';
import type { PickedFile } from '@/type/device';
import { createClientError } from '@/utils/requestError';
import {
  UPLOAD_STALL_TIMEOUT_MS,
  type UploadTarget,
} from '@contract/highlights';

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** Has no overall timeout: rejects only when no byte moves for `UPLOAD_STALL_TIMEOUT_MS`. */
async function putFile<Result>(
  url: string,
  file: PickedFile,
  { signal, onProgress }: Partial<UploadOptions> = {},
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, UPLOAD_STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const { data } = await apiClient.put<Result>(url, file.body, {
      headers: { 'Content-Type': file.contentType },
      // By default axios would serialize a `{ uri }` body as JSON.
      transformRequest: body => body,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ loaded }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(loaded);
      },
    });
    return data;
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    throw hasStalled ? createClientError('timeout') : error;
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Resolves to the upload's id. Aborting `options.signal`, even later, discards an unsaved upload. */
export async function uploadVideo(
  file: PickedFile,
  options: UploadOptions,
): Promise<string> {
  const { data } = await apiClient.post<UploadTarget>(
    '/highlights/upload-init',
    { sizeBytes: file.sizeBytes, contentType: file.contentType },
    { signal: options.signal },
  );
  options.signal.addEventListener('abort', () =>
    // If this request fails, the server's sweep deletes the upload.
    Promise.allSettled([apiClient.delete(`/uploads/${data.uploadId}`)]),
  );
  await putFile(data.uploadUrl, file, options);
  return data.uploadId;
}

export async function uploadAvatar(file: PickedFile): Promise<void> {
  await putFile('/me/avatar', file);
}

export async function deleteAvatar(): Promise<void> {
  await apiClient.delete('/me/avatar');
}
