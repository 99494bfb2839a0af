// A file that holds room for Stop, in case storage fills up during a shift.
import { File, Paths } from 'expo-file-system';

import { DATABASE_NAME } from '../constants/build';

/** Enough for Stop, and for a long shift's fixes that could not be saved. */
const BYTES = 512 * 1024;

const reserve = () => new File(Paths.document, `${DATABASE_NAME}.reserve`);

export async function keepReserve() {
  if (reserve().size < BYTES) await reserve().write(new Uint8Array(BYTES));
}

export async function freeReserve() {
  if (reserve().exists) reserve().delete();
}
