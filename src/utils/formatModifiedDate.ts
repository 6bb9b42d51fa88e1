const LOCALE = 'en-GB';

const timeFormat = new Intl.DateTimeFormat(LOCALE, {
  hour: '2-digit',
  minute: '2-digit',
});
const dayFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
});

/** Returns "Today, 09:12", "Yesterday", "4 Jan" or "4 Jan 2025", in local time. */
export function formatModifiedDate(isoDate: string, now: Date): string {
  const date = new Date(isoDate);
  if (Number.isNaN(date.getTime())) {
    return 'Date unknown';
  }
  if (date.toDateString() === now.toDateString()) {
    return `Today, ${timeFormat.format(date)}`;
  }
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (date.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  const day = dayFormat.format(date);
  return date.getFullYear() === now.getFullYear()
    ? day
    : `${day} ${date.getFullYear()}`;
}
