/** `amount` takes cents. `rate` takes a decimal, which may have up to four places. */
export function createMoneyFormat(currency) {
  const money = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });
  return {
    amount: (cents) => money.format(cents / 100),
    rate: (rate) => money.format(Number(rate)),
  };
}
