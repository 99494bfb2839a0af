import { sortClients } from '../domain/clients';
import { insertRows, updateRow, withBooleans } from './rows';

/** `lastShiftAt` is null for a client with no shifts. */
export async function listClients(db) {
  const rows = await db.getAllAsync(`
    SELECT *, (SELECT max(startAt) FROM shifts WHERE clientId = clients.id) AS lastShiftAt
    FROM clients`);
  return sortClients(rows.map(withBooleans('archived')));
}

export const insertClient = (db, client) => insertRows(db, 'clients', [client]);

export const updateClient = (db, id, changes) => updateRow(db, 'clients', id, changes);

export const deleteClient = (db, id) => db.runAsync('DELETE FROM clients WHERE id = ?', [id]);
