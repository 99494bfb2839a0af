import { hoursText, hundredthsText, kmText } from '../domain/decimals';
import { strings } from '../i18n/strings';
import { timesIn } from './format';

// How the figures of a shift's pay, or of a total, read on screen.

export const hoursOf = ({ minutes }) => strings.figures.inHours(hoursText(minutes));

export const kmOf = ({ kmHundredths }) => strings.figures.inKm(hundredthsText(kmHundredths));

export const hoursAndKmOf = (figures) => `${hoursOf(figures)} · ${kmOf(figures)}`;

export const inKm = (km) => strings.figures.inKm(kmText(km));

export const contentsOf = ({ shifts, clients, lastAt, zone }) =>
  strings.backup.contents(shifts, clients, lastAt === null ? null : timesIn(zone).day(lastAt));
