/** Every file that belongs to `userId` is stored under this directory. */
export function getUserDirectoryKey(userId: string): string {
  return `users/${userId}`;
}
