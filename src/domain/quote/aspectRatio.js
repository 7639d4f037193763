import {toByteArray} from 'base64-js';

const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

// Both formats store their size ahead of the pixels: a PNG at fixed offsets, and a JPEG in its
// frame segment. A segment is a 2-byte marker, then a length that does not count the marker.
const readPngRatio = bytes => bytes.getUint32(16) / bytes.getUint32(20);

const readJpegRatio = bytes => {
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(bytes.getUint16(offset))) {
    offset += 2 + bytes.getUint16(offset + 2);
  }
  return bytes.getUint16(offset + 7) / bytes.getUint16(offset + 5);
};

/**
 * Returns width ÷ height of a PNG or JPEG data: URI, or 1 if its header is unreadable. Unlike
 * Image.getSize it is synchronous, so the layout is final before the preview can be captured.
 */
export const readAspectRatio = dataUri => {
  const [mediaType, base64] = dataUri.split(',');
  const readRatio = mediaType.startsWith('data:image/png') ? readPngRatio : readJpegRatio;
  try {
    return readRatio(new DataView(toByteArray(base64).buffer)) || 1;
  } catch {
    return 1;
  }
};
