import { weekOf } from './calendar';

export const FREE_CLIENTS = 3;

// Each limit stops something new. None touches what is already stored.
const BEYOND_FREE = {
  clients: ({ clients }, { id, archived }) => {
    const active = clients.filter((client) => !client.archived);
    const becomesActive = !archived && !active.some((client) => client.id === id);
    return becomesActive && active.length >= FREE_CLIENTS;
  },
  export: ({ settings }, { from, to }, today) => {
    const week = weekOf(today, settings.weekStartDay);
    return from < week.from || to > week.to;
  },
  activities: () => true,
};

/** `subject` is the client to save or the range to export, and `today` a wall time. */
export const needsPro = (log, limit, subject, today) =>
  !log.settings.isPro && BEYOND_FREE[limit](log, subject, today);
