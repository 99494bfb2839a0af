import * as fc from 'fast-check';

import { searchClients } from '../../src/domain/clients';
import { currencyFor } from '../../src/domain/currency';
import { breakField, kmField, optionalRateField, rateField } from '../../src/domain/fields';
import { formOfClient, readClientForm } from '../../src/domain/forms';

const FIELDS = { km: kmField, rate: rateField, override: optionalRateField, break: breakField };

test.each([
  ['km', '12,4', '12.40'],
  ['km', ' 12.4 ', '12.40'],
  ['km', '.5', '0.50'],
  ['km', '12.', '12.00'],
  ['km', '12.4 km', '12.40'],
  ['km', '12KMS', '12.00'],
  ['km', '１２．４', '12.40'],
  ['km', '12.345', '12.35'],
  ['km', '1,200.5', '1200.50'],
  ['km', '1.200,5', '1200.50'],
  ['km', '2000', '2000.00'],
  ['km', '-0', '0.00'],
  ['rate', '$67.56', '67.56'],
  ['rate', 'A$ 67.56/hr', '67.56'],
  ['rate', '67.56 per hour', '67.56'],
  ['rate', '67,56 €', '67.56'],
  ['rate', '67.56\u00a0AUD', '67.56'],
  ['rate', '99c/km', '0.99'],
  ['rate', '88.5c', '0.885'],
  ['rate', '0,985', '0.985'],
  ['rate', '10000', '10000.00'],
  ['override', '  ', null],
  ['override', '0', '0.00'],
  ['break', '30 min', 30],
  ['break', '', 0],
])('the %s field reads "%s" as %p', (field, typed, value) => {
  expect(FIELDS[field].parse(typed)).toBe(value);
});

test.each([
  ['km', '1,200', /thousands or decimals/],
  ['rate', '$1,200', /thousands or decimals/],
  ['km', '1e3', /plain number/],
  ['km', 'twelve', /plain number/],
  ['km', '12 mi', /plain number/],
  ['km', '$12', /plain number/],
  ['km', '1.2.3', /plain number/],
  ['km', '1 2', /plain number/],
  ['km', '9'.repeat(5000), /plain number/],
  ['km', '', /Enter a number/],
  ['km', '2000.01', /0 to 2000/],
  ['km', '-1', /0 to 2000/],
  ['rate', '$', /plain number/],
  ['rate', '', /Enter a number/],
  ['rate', '10000.01', /0 to 10000/],
  ['rate', '0.12345', /4 decimal places/],
  ['break', '0.5', /whole minutes/],
  ['break', '1.00', /hours or minutes/],
  ['rate', '0.99c', /dollars or cents/],
  ['rate', '$0.99c', /dollars or cents/],
  ['rate', '$99c', /dollars or cents/],
  ['break', '1:30', /plain number/],
])('the %s field refuses case %#', (field, typed, message) => {
  expect(FIELDS[field].safeParse(typed).error.issues[0].message).toMatch(message);
});

test('any text gives an error or a value in range that reads back unchanged', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,-$ kmce/h'), maxLength: 8 });
  fc.assert(
    fc.property(typed, fc.constantFrom(kmField, rateField), (text, field) => {
      const { success, data } = field.safeParse(text);
      return !success || (data >= 0 && data <= 10000 && field.parse(data) === data);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a name is trimmed, and its 80 characters may be emoji', () => {
  const read = (name) => readClientForm({ ...formOfClient(), hourlyRate: '1', name });
  expect(read(` ${'😀'.repeat(80)} `).data.name).toBe('😀'.repeat(80));
  expect(read('a'.repeat(81)).errors.name).toMatch('at most 80 characters. This has 81');
  for (const unseen of ['  ', '\u200b\u2060', '\u3164', '\u2800\ufe0f']) {
    expect(read(unseen).errors.name).toBe('Enter a name.');
  }
});

test.each([
  [{ currencyCode: 'USD', regionCode: 'AU' }, 'USD'],
  [{ currencyCode: null, regionCode: 'NZ' }, 'NZD'],
  [{ currencyCode: null, regionCode: null }, 'AUD'],
])('the currency of %j is %s', (locale, currency) => {
  expect(currencyFor(locale)).toBe(currency);
});

test.each([
  ['nguyen', 'Nguyễn Đức'],
  [' DUC  nguyễn ', 'Nguyễn Đức'],
  ["o'b", 'O’Brien'],
  ['%', '100% Care'],
])('searching for "%s" finds only %s', (query, name) => {
  const clients = ['Nguyễn Đức', 'O’Brien', '100% Care'].map((each) => ({ name: each }));
  expect(searchClients(clients, query)).toEqual([{ name }]);
});
