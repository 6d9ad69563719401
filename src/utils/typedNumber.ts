export type TypedNumber = number | 'empty' | 'notANumber' | 'ambiguous';

/** Reads a number as people type it: "72,5", " 72.5 ", "1 200" or, given its unit, "72,5 KG". */
export function readTypedNumber(typed: string, unit = ''): TypedNumber {
  const text = typed.normalize('NFKC').replace(/\s/g, '').toLowerCase();
  if (text === '') return 'empty';
  const digits = text.endsWith(unit.toLowerCase()) ? text.slice(0, text.length - unit.length) : text;
  // "1,200" is twelve hundred to some riders and 1.2 to others.
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return 'ambiguous';
  return /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : 'notANumber';
}
