export { isUsableFix, metresBetween } from './fix';
export { findGaps } from './gaps';
export { addFixes, hasLateFix, newMeter, remeasure, settleMeter } from './meter';
export { metresWithin } from './within';
