/** Every file that belongs to `userId` is stored under this directory. */
export function getUserDirectoryKey(userId: string): string {
  return `users/${userId}`;
}

export function getAvatarKey(userId: string, photoId: string): string {
  return `${getUserDirectoryKey(userId)}/avatars/${photoId}.jpg`;
}

export function getUploadDirectoryKey(
  userId: string,
  uploadId: string,
): string {
  return `${getUserDirectoryKey(userId)}/uploads/${uploadId}`;
}

/** The file as uploaded. It still has its metadata, so no link to it is ever signed. */
export function getUploadKey(userId: string, uploadId: string): string {
  return `${getUploadDirectoryKey(userId, uploadId)}/source`;
}

/** Holds the stripped original, the thumbnail and the encode. */
export function getHighlightDirectoryKey(
  userId: string,
  mediaAssetId: string,
): string {
  return `${getUserDirectoryKey(userId)}/highlights/${mediaAssetId}`;
}
