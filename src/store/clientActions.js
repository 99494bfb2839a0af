import { deleteClient, insertClient, updateClient } from '../db/clients';
import { newId } from '../utils/newId';
import { changeLog } from './logActions';

/** `id` is undefined for a new client. */
export const saveClient = (id, fields) =>
  changeLog((db) => {
    const updatedAt = Date.now();
    return id
      ? updateClient(db, id, { ...fields, updatedAt })
      : insertClient(db, { ...fields, id: newId(), createdAt: updatedAt, updatedAt });
  });

export const removeClient = (id) => changeLog((db) => deleteClient(db, id));
