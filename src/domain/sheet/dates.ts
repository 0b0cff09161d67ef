import { addDays, formatISO, isExists } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import type { DateOrder } from './types';

const TIME_PATTERN = /(?:T|,?\s+(?:at\s+)?)\d{1,2}(?::\d\d|\s*[ap]m).*$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b(?:\s+of\b)?/i;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_PATTERN = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH = new Date(1899, 11, 30);

/** The date of a cell as YYYY-MM-DD in each order, or null where it is no date in that order. */
export type DateReadings = Readonly<Record<DateOrder, string | null>>;

export function formatIsoDate(date: Date | number): string {
  return formatISO(date, { representation: 'date' });
}

function buildIsoDate(yearText: string, month: number, day: number): string | null {
  const century = Number(yearText) < 70 ? '20' : '19';
  const year = Number(yearText.length === 2 ? century + yearText : yearText);
  const isPlausible = year >= 1970 && year < 2100 && isExists(year, month - 1, day);
  return isPlausible ? formatIsoDate(new Date(year, month - 1, day)) : null;
}

function parseMonthName(token: string): number | undefined {
  const match = enUS.match.month(token, { width: 'abbreviated' });
  return match ? match.value + 1 : undefined;
}

function createUnambiguous(date: string | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

export function parseDateCell(cell: string): DateReadings {
  if (SERIAL_PATTERN.test(cell)) {
    return createUnambiguous(formatIsoDate(addDays(SERIAL_EPOCH, parseInt(cell, 10))));
  }
  const text = cell
    .normalize('NFKC')
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_PATTERN, '$1-$2-$3');
  const [first, second, third, extra] = text.match(/\d+|[a-z]+/gi) ?? [];
  if (!first || !second || !third || extra) return createUnambiguous(null);

  const leadingMonth = parseMonthName(first);
  const middleMonth = parseMonthName(second);
  if (leadingMonth) return createUnambiguous(buildIsoDate(third, leadingMonth, Number(second)));
  if (first.length === 4)
    return createUnambiguous(buildIsoDate(first, middleMonth ?? Number(second), Number(third)));
  if (middleMonth) return createUnambiguous(buildIsoDate(third, middleMonth, Number(first)));
  return {
    dayFirst: buildIsoDate(third, Number(second), Number(first)),
    monthFirst: buildIsoDate(third, Number(first), Number(second)),
  };
}

/** Returns the order that the cells prove, or else a cell whose meaning depends on the order. */
export function inferDateOrder(
  cells: Iterable<string>,
): { order: DateOrder } | { ambiguousCell: string } {
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: string | undefined;
  for (const cell of new Set(cells)) {
    const { dayFirst, monthFirst } = parseDateCell(cell);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousCell ??= cell;
    else provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    if (provenOrders.size > 1) return { ambiguousCell: ambiguousCell ?? cell };
  }
  const [order] = provenOrders;
  return order || ambiguousCell === undefined ? { order: order ?? 'dayFirst' } : { ambiguousCell };
}
