const SILENCE_DECIBELS = -55;
const STORED_BAR_COUNT = 64;

/** Maps decibels below full scale to a level from 0 to 100. */
export function convertToLevel(decibels: number): number {
  const fraction = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(100 * Math.max(0, Math.min(1, fraction)));
}

/** Returns `barCount` levels, each the mean of its share of `levels`. */
export function resampleLevels(levels: number[], barCount = STORED_BAR_COUNT): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / barCount);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * levels.length) / barCount));
    const total = levels.slice(startIndex, endIndex).reduce((sum, level) => sum + level, 0);
    return Math.round(total / (endIndex - startIndex));
  });
}
