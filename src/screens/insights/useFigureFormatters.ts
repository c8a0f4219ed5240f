import { useFormatters } from '../../hooks/useFormatters';

/** Returns formatters that map a null value to null. */
export function useFigureFormatters() {
  const { formatDuration, formatNumber } = useFormatters();
  return {
    formatMinutes: (minutes: number | null) => (minutes === null ? null : formatDuration(minutes)),
    formatCount: (count: number | null) => (count === null ? null : formatNumber(count)),
  };
}
