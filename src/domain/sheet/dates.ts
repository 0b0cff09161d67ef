import { addDays, formatISO, isExists } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { uniq } from 'es-toolkit';
import { mapInSlices } from '../scheduling';
import { DATE_ORDERS, type DateOrder } from './types';

const MONTH_LOCALES = [enUS, de, fr, es];
const TIME_PATTERN = /(?:T|,?\s+(?:at\s+)?)\d{1,2}(?::\d\d|\s*[ap]m).*$/i;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b(?:\s+of\b)?/i;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_PATTERN = /^[3-6]\d{4}(?:[.,]\d+)?$/;
/** The only spelling in which a two-digit year is commonly written first. */
const SHORT_ISO_PATTERN = /^\d\d-\d\d-\d\d$/;
const SERIAL_EPOCH = new Date(1899, 11, 30);

/** The date of a cell as YYYY-MM-DD in each order, or null where it is no date in that order. */
type DateReadings = Readonly<Record<DateOrder, string | null>>;

export function formatIsoDate(date: Date | number): string {
  return formatISO(date, { representation: 'date' });
}

function buildIsoDate(yearText: string, month: number, day: number): string | null {
  const century = Number(yearText) < 70 ? '20' : '19';
  const year = Number(yearText.length === 2 ? century + yearText : yearText);
  const isPlausible = year > 1970 && year < 2100 && isExists(year, month - 1, day);
  return isPlausible ? formatIsoDate(new Date(year, month - 1, day)) : null;
}

function parseMonthName(token: string): number | undefined {
  if (/\d/.test(token)) return undefined;
  const match = MONTH_LOCALES.map((locale) =>
    locale.match.month(token, { width: 'abbreviated' }),
  ).find(Boolean);
  return match ? match.value + 1 : undefined;
}

/** Splits into numbers and words, without a weekday at either end. */
function splitDateTokens(text: string): string[] {
  const tokens = text.match(/\d+|\p{L}+/gu) ?? [];
  if (tokens.length !== 4) return tokens;
  if (!/\d/.test(tokens.at(-1) ?? '')) return tokens.slice(0, -1);
  return /\d/.test(tokens[0]) ? tokens : tokens.slice(1);
}

function createUnambiguous(date: string | null): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

export function parseDateCell(cell: string): DateReadings {
  if (SERIAL_PATTERN.test(cell)) {
    return createUnambiguous(formatIsoDate(addDays(SERIAL_EPOCH, parseInt(cell, 10))));
  }
  const text = cell
    .normalize('NFKC')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_PATTERN, '$1-$2-$3');
  const [first, second, third, extra] = splitDateTokens(text);
  if (!first || !second || !third || extra) return createUnambiguous(null);

  const leadingMonth = parseMonthName(first);
  const middleMonth = parseMonthName(second);
  const readYearFirst = () => buildIsoDate(first, middleMonth ?? Number(second), Number(third));
  if (leadingMonth) return createUnambiguous(buildIsoDate(third, leadingMonth, Number(second)));
  if (first.length === 4) return createUnambiguous(readYearFirst());
  if (middleMonth) return createUnambiguous(buildIsoDate(third, middleMonth, Number(first)));
  return {
    dayFirst: buildIsoDate(third, Number(second), Number(first)),
    monthFirst: buildIsoDate(third, Number(first), Number(second)),
    yearFirst: SHORT_ISO_PATTERN.test(text) ? readYearFirst() : null,
  };
}

export function isDateCell(cell: string): boolean {
  return Object.values(parseDateCell(cell)).some(Boolean);
}

/** Returns the order that the cells prove, or else a cell whose meaning depends on the order. */
export async function inferDateOrder(
  cells: readonly string[],
): Promise<{ order: DateOrder } | { ambiguousCell: string }> {
  const parsed = await mapInSlices(uniq(cells), (cell) => ({
    cell,
    readings: parseDateCell(cell),
  }));
  const dates = parsed.filter(({ readings }) => Object.values(readings).some(Boolean));
  const possibleOrders = DATE_ORDERS.filter((order) =>
    dates.every(({ readings }) => readings[order]),
  );
  const comparedOrders = possibleOrders.length > 0 ? possibleOrders : DATE_ORDERS;
  const ambiguous = dates.find(
    ({ readings }) => uniq(comparedOrders.map((order) => readings[order])).length > 1,
  );
  return ambiguous ? { ambiguousCell: ambiguous.cell } : { order: possibleOrders[0] ?? 'dayFirst' };
}
