import { sortClients } from '../domain/clients';
import { insertRows, readerOf, updateRow } from './rows';

/** `lastShiftAt` is the start of the client's latest shift that has begun by `now`, or null. */
export async function listClients(db, now) {
  const rows = await db.getAllAsync(
    `SELECT *,
       EXISTS (SELECT 1 FROM shifts WHERE clientId = clients.id) AS hasShifts,
       (SELECT max(startAt) FROM shifts WHERE clientId = clients.id AND startAt <= ?) AS lastShiftAt
     FROM clients`,
    [now],
  );
  return sortClients(rows.map(readerOf('clients', ['archived', 'hasShifts'])));
}

export const insertClient = (db, client) => insertRows(db, 'clients', [client]);

export const updateClient = (db, id, changes) => updateRow(db, 'clients', id, changes);

export const deleteClient = (db, id) => db.runAsync('DELETE FROM clients WHERE id = ?', [id]);
