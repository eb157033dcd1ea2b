import { ApiError } from '../http/errors';

/** A final refusal, after which the upload and its files are deleted. */
export class RejectedUploadError extends ApiError {}

export function createUploadExpiredError(): ApiError {
  return new ApiError(404, 'highlights.errors.upload_expired');
}
