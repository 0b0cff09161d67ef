import { format, formatDistanceStrict } from 'date-fns';

export const NO_VALUE = '—';

export function formatPercent(fraction: number | null): string {
  return fraction === null ? NO_VALUE : `${Math.round(fraction * 100)}%`;
}

export function formatInteger(value: number | null): string {
  return value === null ? NO_VALUE : String(Math.round(value));
}

export function formatSigned(value: number): string {
  return value === 0 ? '0' : `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}

export function formatDecimal(value: number | null): string {
  // toFixed alone rounds 1.15 down, because its binary representation is below the midpoint.
  return value === null ? NO_VALUE : (Math.round(value * 10 + 1e-9) / 10).toFixed(1);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatDate(timestamp: number): string {
  return format(timestamp, 'MMM d, yyyy');
}

export function formatTime(timestamp: number): string {
  return format(timestamp, 'h:mm a');
}

export function formatDateTime(timestamp: number): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

export function formatDuration(start: number, end: number): string {
  return formatDistanceStrict(end, start);
}
