export const MOST_KM = 2000;

/** Characters in a shift's notes. */
export const MOST_NOTES = 20_000;
