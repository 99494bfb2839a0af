// A browser gives flags a quota of their own, so there an unsaved Stop always finds room as a flag.

export async function keepReserves() {}

export async function freeReserve() {}
