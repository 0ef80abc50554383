/** Formats a positive `part` of `total` as a whole percentage, never as `0%`. */
export function formatShare(part: number, total: number): string {
  const percentage = Math.round((part / total) * 100);
  return percentage === 0 ? "<1%" : `${percentage}%`;
}
