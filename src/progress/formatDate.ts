import type { Translate } from '../i18n/translate';
import { addDays } from './dates';

const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

export function formatDate(
  date: string,
  translate: Translate,
  includesYear = false,
): string {
  const [year, month, day] = date.split('-').map(Number);
  return translate(includesYear ? 'date.full' : 'date.short', {
    year,
    month,
    day,
    monthName: ENGLISH_MONTHS[month - 1],
  });
}

export function formatRelativeDate(
  date: string,
  today: string,
  translate: Translate,
): string {
  if (date === today) {
    return translate('date.today');
  }
  if (date === addDays(today, -1)) {
    return translate('date.yesterday');
  }
  return formatDate(date, translate, date.slice(0, 4) !== today.slice(0, 4));
}
