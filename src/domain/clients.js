// "đ" and its like are letters of their own, which normalising does not split.
const PLAIN_LETTERS = { đ: 'd', ø: 'o', ł: 'l', ß: 'ss', '’': "'" };

const searchable = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đøłß’]/g, (letter) => PLAIN_LETTERS[letter]);

/** Finds every word of the query, in any order, ignoring case and accents. */
export function searchClients(clients, query) {
  const words = searchable(query).split(/\s+/);
  return clients.filter(({ name }) => words.every((word) => searchable(name).includes(word)));
}

/** Active clients first, then by name. */
export const sortClients = (clients) =>
  clients
    .map((client) => ({ client, key: `${Number(client.archived)}${searchable(client.name)}` }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ client }) => client);

export const activeClients = (clients) => clients.filter((client) => !client.archived);

/** The client of the latest shift or, before any shift, the first on the list. */
export const lastUsedClient = (clients) =>
  activeClients(clients).reduce(
    (last, client) => (!last || client.lastShiftAt > last.lastShiftAt ? client : last),
    null,
  );
