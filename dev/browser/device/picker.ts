import type { FilePicker, PickResult } from '@/type/device';

const objectUrls: string[] = [];

export async function releasePickedFiles(): Promise<void> {
  objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
}

function pickFile(accept: string): Promise<PickResult> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const file = input.files![0];
      const uri = URL.createObjectURL(file);
      objectUrls.push(uri);
      resolve({
        status: 'picked',
        file: {
          name: file.name,
          uri,
          sizeBytes: file.size,
          contentType: file.type || 'application/octet-stream',
          body: file,
        },
      });
    });
    input.click();
  });
}

function readDurationSec(uri: string): Promise<number | null> {
  return new Promise(resolve => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.addEventListener('error', () => resolve(null));
    video.addEventListener('loadedmetadata', () =>
      resolve(Number.isFinite(video.duration) ? video.duration : null),
    );
    video.src = uri;
  });
}

/** The library and the camera both open the browser's file dialog. */
export const picker: FilePicker = {
  async pickVideo() {
    const result = await pickFile('video/*');
    if (result.status !== 'picked') {
      return result;
    }
    const durationSec = await readDurationSec(result.file.uri);
    return { status: 'picked', file: { ...result.file, durationSec } };
  },
  pickPhoto: () => pickFile('image/*,.heic'),
  pickScheduleFile: () => pickFile('.csv,.tsv,.txt,.ics'),
};
