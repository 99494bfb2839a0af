// In schema 2 a switch held for every trip of its mode that it touched. Now it holds between its
// own times, so each is given the times of the trips that its shift's stored meter listed.
import { groupRuns, lastOf } from '../domain/lists';
import { MINUTE, overlaps } from '../domain/time';

const touches = (a, b) => Boolean(a && b) && b.from - a.to < 4.5 * MINUTE;

function tripsListedBy(road) {
  const stretches = road.stretches.map((stretch, i, all) => {
    const isParking =
      stretch.metres < 240 && (touches(all[i - 1], stretch) || touches(stretch, all[i + 1]));
    return {
      ...stretch,
      mode: (stretch.isFast && stretch.metres >= 200) || isParking ? 'vehicle' : 'foot',
    };
  });
  return groupRuns(stretches, (a, b) => touches(a, b) && a.mode === b.mode).map((trip) => ({
    from: trip[0].from,
    to: lastOf(trip).to,
    mode: trip[0].mode,
  }));
}

function upgraded(choices, trips, isActive) {
  return choices.flatMap((choice) => {
    const touched = trips.filter((trip) => trip.mode === choice.mode && overlaps(trip, choice));
    const isOpen = isActive && touched.includes(lastOf(trips));
    // The switch for all walking is kept as well, for walks that this meter did not list.
    if (choice.from === 0) return [...touched.map((trip) => ({ ...choice, ...trip })), choice];
    const from = Math.min(choice.from, ...touched.map((trip) => trip.from));
    const to = Math.max(choice.to, ...touched.map((trip) => trip.to));
    return { ...choice, from, to, ...(isOpen && { isOpen }) };
  });
}

const SWITCHED = `
  SELECT switched.*, status, meter -> '$.road' AS road FROM (
    SELECT id AS shiftId, NULL AS draft, tripChoices AS choices FROM shifts
    UNION ALL SELECT shiftId, name, iif(json_valid(changes), changes -> 'tripChoices', NULL) FROM drafts
  ) AS switched JOIN shifts ON id = switched.shiftId JOIN tracks USING (shiftId)
  WHERE choices != '[]' AND json_valid(choices) AND iif(json_valid(meter), meter ->> 'version', 0) = 2
    AND json_type(meter, '$.road.stretches') = 'array'`;

export async function upgradeTripChoices(db) {
  for (const { shiftId, draft, choices, status, road } of await db.getAllAsync(SWITCHED, [])) {
    const text = JSON.stringify(
      upgraded(JSON.parse(choices), tripsListedBy(JSON.parse(road)), status === 'active'),
    );
    await (draft
      ? db.runAsync(
          "UPDATE drafts SET changes = json_set(changes, '$.tripChoices', json(?)) WHERE name = ?",
          [text, draft],
        )
      : db.runAsync('UPDATE shifts SET tripChoices = ? WHERE id = ?', [text, shiftId]));
  }
}
