// "đ" and its like are letters of their own, which normalising does not split.
const PLAIN_LETTERS = { đ: 'd', ø: 'o', ł: 'l', ß: 'ss', '’': "'" };

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

/** A name as it compares: without case, accents, invisible marks or extra spaces. */
export const comparable = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đøłß’]/g, (letter) => PLAIN_LETTERS[letter])
    .trim();

export const isAmong = (name, others) =>
  others.some((other) => comparable(other) === comparable(name));

/** Text that a spreadsheet would run. Some skip leading spaces before they look. */
export const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
