import dayjs, { type ConfigType } from 'dayjs';
import { t } from 'i18next';

import { getServerTime } from '../services/api/serverClock';

export interface DurationParts {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

type DateFormat = 'time' | 'monthDay' | 'date' | 'dateTime' | 'weekday' | 'weekdayTime' | 'month';

export function formatDate(date: ConfigType, format: DateFormat): string {
  return dayjs(date).format(t(`time.formats.${format}`));
}

/** `todayText`, "Yesterday", `format` within the current year, or else the full date. */
export function formatDay(date: ConfigType, todayText: string, format: DateFormat): string {
  const now = dayjs(getServerTime());
  if (now.isSame(date, 'day')) {
    return todayText;
  }
  if (now.subtract(1, 'day').isSame(date, 'day')) {
    return t('time.yesterday');
  }
  return formatDate(date, now.isSame(date, 'year') ? format : 'date');
}

/** "2 hours ago" within a day, then "Yesterday", then the date. */
export function formatRelativeTime(date: ConfigType): string {
  const now = dayjs(getServerTime());
  const elapsedMinutes = now.diff(date, 'minute');
  if (elapsedMinutes < 1) {
    return t('time.justNow');
  }
  if (elapsedMinutes < 60) {
    return t('time.minutesAgo', { count: elapsedMinutes });
  }
  return formatDay(date, t('time.hoursAgo', { count: now.diff(date, 'hour') }), 'monthDay');
}

export function getRemainingSeconds(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - getServerTime()) / 1000));
}

export function splitDuration(totalSeconds: number): DurationParts {
  return {
    days: Math.floor(totalSeconds / 86_400),
    hours: Math.floor(totalSeconds / 3600) % 24,
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "2d 6h", "2h 14m" or "04:32". */
export function formatCountdown(totalSeconds: number): string {
  const { days, hours, minutes, seconds } = splitDuration(totalSeconds);
  if (days > 0) {
    return t('time.daysHours', { days, hours });
  }
  if (hours > 0) {
    return t('time.hoursMinutes', { hours, minutes });
  }
  return `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}
