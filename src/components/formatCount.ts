/** Returns "6,236" for 6236. Unlike `toLocaleString`, it loads no locale data. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}
