// All that the rest of the app may know of the meter. A meter's own fields are private to this folder.
export { sortFixes } from './deliveriesToFixes';
export { isUsableFix, metresBetween } from './geometry';
export {
  addFixes,
  addLatePoints,
  isCurrentMeter,
  lastSeenAt,
  newestPoints,
  newMeter,
  readMeter,
  rebuildMeter,
} from './meter';
export { LEAST_DOUBT_M } from './verdictsToPath';
export { REMEMBERED, thinLate } from './fixesToPoints';
