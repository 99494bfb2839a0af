import { useSelector } from 'react-redux';

import { isWithin } from '../domain/calendar';
import { ofClients } from '../domain/clients';
import { wallStartOf } from '../domain/zones';

/** Whether totals of this range, for these clients or all, leave out a running shift. */
export const useRunsWithin = (range, clientIds = []) =>
  useSelector(
    ({ live: { shift } }) =>
      shift !== null &&
      isWithin(wallStartOf(shift), range) &&
      ofClients([shift], clientIds).length > 0,
  );
