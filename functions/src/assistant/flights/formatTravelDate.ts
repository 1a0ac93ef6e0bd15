/** Returns "Friday 22 January", with the year if it is not that of `today`. */
export function formatTravelDate(
  date: string,
  { today, locale }: { today: string; locale: string },
): string {
  return new Date(date).toLocaleDateString(locale, {
    timeZone: 'UTC',
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric',
  });
}
