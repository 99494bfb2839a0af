import currencyOfRegion from 'country-to-currency';

const CURRENCIES = new Set(Object.values(currencyOfRegion));

export const isCurrency = (code) => CURRENCIES.has(code);

export const currencyFor = ({ currencyCode, regionCode }) =>
  [currencyCode, currencyOfRegion[regionCode], 'AUD'].find(isCurrency);
