// A cache or a draft is JSON, in which a damaged byte could pass for another figure.
import { str as crc32 } from 'crc-32';

export const checksumOf = (value) => crc32(JSON.stringify(value));

/** Returns null for damaged text. Rows from before schema 3 have no checksum. */
export function parseChecked(text, checksum = null) {
  try {
    return checksum === null || checksum === crc32(text) ? JSON.parse(text) : null;
  } catch {
    return null;
  }
}
