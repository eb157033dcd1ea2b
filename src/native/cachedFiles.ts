import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { nanoid } from 'nanoid/non-secure';

const DIRECTORY_NAME = 'session';
const UNSAFE_NAME_CHARACTERS = /[\\/:*?"<>|#%\r\n]/g;

/** Returns an unwritten file that `clearCachedFiles` deletes. Each gets its own directory, so names may repeat. */
export function createCachedFile(name: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, nanoid());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, '-'));
}

/** `uri` must be the app's own temporary copy, never the user's original. */
export async function moveToCache(uri: string, name: string): Promise<File> {
  const target = createCachedFile(name);
  await new File(uri).move(target);
  return target;
}

export async function clearCachedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
