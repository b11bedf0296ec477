/** Dates, durations and numbers in Japanese, built by hand because the phones' Intl varies. */
import type { Day } from '../data/records';
import { dayOf, daysBetween, partsOf, twoDigits, weekdayOf } from '../study/days';
import { WEEKDAY_NAMES } from './labels';

export const grouped = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const percent = (rate: number): string => `${Math.round(rate * 100)}%`;

export const weekdayName = (day: Day): string => WEEKDAY_NAMES[weekdayOf(day)];

export const slashDate = (day: Day): string => partsOf(day).slice(1).join('/');

export function shortDate(day: Day): string {
  const [, month, date] = partsOf(day);
  return `${month}月${date}日（${weekdayName(day)}）`;
}

export const longDate = (day: Day): string => `${partsOf(day)[0]}年${shortDate(day)}`;

/** 今日, 明日 or 昨日, or else the date, with its year where that is not this one. */
export function nearDate(day: Day, today: Day): string {
  const word = ['昨日', '今日', '明日'][daysBetween(today, day) + 1];
  return word ?? (partsOf(day)[0] === partsOf(today)[0] ? shortDate(day) : longDate(day));
}

export function dateAndTime(instant: number): string {
  const date = new Date(instant);
  return `${longDate(dayOf(instant))}${date.getHours()}:${twoDigits(date.getMinutes())}`;
}

export function hoursAndMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes}分`;
  return `${Math.floor(minutes / 60)}時間${minutes % 60 ? `${minutes % 60}分` : ''}`;
}

export function duration(seconds: number): string {
  const whole = Math.round(seconds);
  const minutes = Math.floor(whole / 60);
  if (minutes === 0) return `${whole}秒`;
  return hoursAndMinutes(minutes) + (minutes < 60 && whole % 60 ? `${whole % 60}秒` : '');
}

/** 3:00:00. It reads zero only when no time at all is left. */
export function countdown(seconds: number): string {
  const whole = Math.ceil(seconds);
  return `${Math.floor(whole / 3600)}:${twoDigits(Math.floor(whole / 60) % 60)}:${twoDigits(whole % 60)}`;
}

export const clockTime = (time: string): string => time.replace(/^0(?=\d)/, '');
