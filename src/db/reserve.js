// Two files hold room in case storage fills up during a shift: one for its km, and one for Stop.
import { File, Paths } from 'expo-file-system';

import { DATABASE_NAME } from '../constants/build';

/** This holds a full write-ahead log (connection.js), and several times what a long shift adds. */
const BYTES = 1024 * 1024;

const NAMES = { stop: `${DATABASE_NAME}.reserve`, km: `${DATABASE_NAME}.km-reserve` };

export async function keepReserves() {
  for (const name of Object.values(NAMES)) {
    const reserve = new File(Paths.document, name);
    if (reserve.size < BYTES) await reserve.write(new Uint8Array(BYTES));
  }
}

export async function freeReserve(purpose) {
  const reserve = new File(Paths.document, NAMES[purpose]);
  if (reserve.exists) reserve.delete();
}
