import { useFormatters } from './useFormatters';

/** Formats durations for text that may wrap, keeping the hours and minutes of each on one line. */
export function useDurationText() {
  const { formatDuration } = useFormatters();
  const formatUnbrokenDuration = (minutes: number) => formatDuration(minutes).replaceAll(' ', '\u00A0');
  return {
    formatUnbrokenDuration,
    formatDurationRange: (minMinutes: number, maxMinutes: number) =>
      `${formatUnbrokenDuration(minMinutes)}\u00A0– ${formatUnbrokenDuration(maxMinutes)}`,
  };
}
