import { useEffect, useState } from 'react';

import { countContents } from '../db/backups';
import { withDb } from '../db/connection';

/** For onboarding, which has no navigator, and meets shifts only where damage lost the settings. */
export function useHasShifts() {
  const [hasShifts, setHasShifts] = useState(false);
  useEffect(() => {
    withDb(countContents).then(
      ({ shifts }) => setHasShifts(shifts > 0),
      () => setHasShifts(true),
    );
  }, []);
  return hasShifts;
}
