const MS_PER_DAY = 86_400_000;

/** The device's calendar date, as YYYY-MM-DD. */
export function toLocalDate(moment: Date): string {
  const month = String(moment.getMonth() + 1).padStart(2, '0');
  const day = String(moment.getDate()).padStart(2, '0');
  return `${moment.getFullYear()}-${month}-${day}`;
}

/** Calendar arithmetic is done in UTC, where every day has 24 hours. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(`${date}T00:00:00Z`) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}
