// All that the rest of the app may know of the meter. A meter's own fields are private to this
// folder.
export { sortFixes } from './deliveriesToFixes';
export { isUsableFix, isValidFix, metresBetween, NOTABLE_M } from './geometry';
export {
  addFixes,
  addLatePoints,
  isCurrentMeter,
  isFrozen,
  lastSeenAt,
  newestPoints,
  newMeter,
  readMeter,
  rebuildMeter,
} from './meter';
export { REMEMBERED, thinLate } from './fixesToPoints';
export { STAY } from './stepsToLegs';
