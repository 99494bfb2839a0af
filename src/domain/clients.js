import { comparable } from './names';

/** Finds every word of the query, in any order, ignoring case and accents. */
export function searchClients(clients, query) {
  const words = comparable(query).split(/\s+/);
  return clients.filter(({ name }) => words.every((word) => comparable(name).includes(word)));
}

/** Active clients first, then by name. */
export const sortClients = (clients) =>
  clients
    .map((client) => ({ client, key: `${Number(client.archived)}${comparable(client.name)}` }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ client }) => client);

export const activeClients = (clients) => clients.filter((client) => !client.archived);

/** The client of the latest shift or, before any shift, the first on the list. */
export const lastUsedClient = (clients) =>
  activeClients(clients).reduce(
    (last, client) => (!last || client.lastShiftAt > last.lastShiftAt ? client : last),
    null,
  );

/** An empty choice means all clients. Null among the ids means shifts without one. */
export const ofClients = (shifts, clientIds) =>
  shifts.filter(({ clientId }) => clientIds.length === 0 || clientIds.includes(clientId));
