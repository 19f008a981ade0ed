import dayjs, { extend, type ConfigType } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { t } from 'i18next';

extend(relativeTime);

export const formatTime = (time: ConfigType) => dayjs(time).format('HH:mm');

export const formatDate = (time: ConfigType) => dayjs(time).format('D MMM YYYY');

export function formatDay(time: ConfigType) {
  const [day, today] = [dayjs(time), dayjs()];
  if (day.isSame(today, 'day')) return t('time.today');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return t('time.yesterday');
  return day.isSame(today, 'year') ? day.format('D MMM') : formatDate(day);
}

export const formatMoment = (time: ConfigType) => `${formatDay(time)}, ${formatTime(time)}`;

export const formatAge = (seconds: number) =>
  seconds < 60 ? t('time.justNow') : dayjs().subtract(seconds, 'second').fromNow();

/** The phone's local time, as watermarks and exports write it. */
export const formatStamp = (time: ConfigType) => dayjs(time).format('YYYY-MM-DD HH:mm');

export const fileStamp = () => dayjs().format('YYYY-MM-DD-HHmmss');

/** Whole days by the phone's own calendar. */
export const periodOfDays = (first: ConfigType, last: ConfigType = first) => ({
  from: dayjs(first).startOf('day').toISOString(),
  until: dayjs(last).add(1, 'day').startOf('day').toISOString(),
});
