import { createClip } from './clips';

/** A string field is hexadecimal. */
function buildBox(type: string, ...fields: (Buffer | string)[]) {
  const box = Buffer.concat([
    Buffer.from(`size${type}`),
    ...fields.map(field =>
      typeof field === 'string'
        ? Buffer.from(field.replaceAll(' ', ''), 'hex')
        : field,
    ),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

function extractBox(file: Buffer, type: string) {
  const offset = file.indexOf(type) - 4;
  return file.subarray(offset, offset + file.readUInt32BE(offset));
}

function formatUint32(value: number) {
  return value.toString(16).padStart(8, '0');
}

/**
 * Wraps one 64 × 64 HEVC frame as a HEIC image (ISO/IEC 23008-12) that is shown
 * a quarter turn clockwise. Neither ffmpeg nor sharp writes the format.
 */
export async function createRotatedHeic() {
  const clip = await createClip({
    size: '64x64',
    frameRate: 1,
    outputOptions: '-c:v libx265 -preset ultrafast -tag:v hvc1',
  });
  const fileType = buildBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic'));
  const mediaData = extractBox(clip, 'mdat');
  const properties = buildBox(
    'ipco',
    extractBox(clip, 'hvcC'),
    buildBox('ispe', '00000000 00000040 00000040'),
    buildBox('irot', '03'),
  );
  const frameExtent = [fileType.length + 8, mediaData.length - 8].map(
    formatUint32,
  );
  const metadata = buildBox(
    'meta',
    '00000000',
    buildBox('hdlr', Buffer.alloc(8), Buffer.from('pict'), Buffer.alloc(13)),
    buildBox('pitm', '00000000 0001'),
    buildBox('iloc', '00000000 4400 0001 0001 0000 0001', ...frameExtent),
    buildBox(
      'iinf',
      '00000000 0001',
      buildBox('infe', '02000000 0001 0000', Buffer.from('hvc1\0')),
    ),
    buildBox(
      'iprp',
      properties,
      buildBox('ipma', '00000000 00000001 0001 03 81 02 83'),
    ),
  );
  return Buffer.concat([fileType, mediaData, metadata]);
}
