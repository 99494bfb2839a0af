import { Big } from 'big.js';

// Plain figures with a dot and no grouping, for fields, screens and the CSV.

export const kmText = (km) => Big(km).toFixed(2, Big.roundHalfUp);

export const hundredthsText = (hundredths) => Big(hundredths).div(100).toFixed(2);

export const hoursText = (minutes, places = 2) => Big(minutes).div(60).toFixed(places);

/** At least two decimals, and more where the rate has them. */
export const rateText = (rate) =>
  Big(rate).round(2).eq(rate) ? Big(rate).toFixed(2) : Big(rate).toFixed();
