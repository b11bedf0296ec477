/** Reads dates, times, minutes and memos as people type them. Each schema is the one rule for its field. */
import * as v from 'valibot';
import { isDay, lengthOf, MEMO_LIMIT, TARGET_MINUTES, type Day } from '../data/records';
import { daysBetween, makeDay, twoDigits } from './days';

const REIWA_ZERO = 2018;
const YEARS_AHEAD = 5;

/** Half-width, without spaces, and with whichever dash the keyboard gave as a hyphen. */
const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[ー−‐–—―]/g, '-');

function readDay(text: string): string {
  const bare = text.replace(/\(?[日月火水木金土]曜日?\)?$|\([日月火水木金土]\)$/, '');
  const [, era, year, month, date] =
    /^(令和|R)?(\d{1,4})[年/.・-](\d{1,2})[月/.・-](\d{1,2})日?$/i.exec(bare) ??
    /^()(\d{4})(\d\d)(\d\d)$/.exec(bare) ??
    [];
  if (!year || (!era && year.length < 4)) return '';
  return makeDay(Number(year) + (era ? REIWA_ZERO : 0), Number(month), Number(date));
}

/** An exam date, or null for an empty field. */
export const typedExamDate = (today: Day): v.GenericSchema<string, Day | null> =>
  v.pipe(
    v.string(),
    v.transform(text => (tidy(text) ? readDay(tidy(text)) : null)),
    v.check(day => day !== '', '西暦4桁か令和の年から、年・月・日の順に入力してください（例：2027/11/14）。'),
    v.check(day => !day || isDay(day), 'カレンダーにない日付です。'),
    v.check(day => !day || day >= today, '過ぎた日付です。今日以降の日付を入力してください。'),
    v.check(
      day => !day || daysBetween(today, day) <= YEARS_AHEAD * 366,
      `${YEARS_AHEAD}年以内の日付を入力してください。`,
    ),
  );

function readMinutes(text: string): number {
  const [whole, hours = 0, half, minutes = 0] = /^(?:(\d+(?:\.\d+)?)時間(半)?)?(?:(\d+)(?:分間?)?)?$/.exec(text) ?? [];
  return whole ? Math.round(Number(hours) * 60) + (half ? 30 : 0) + Number(minutes) : NaN;
}

export const typedTargetMinutes: v.GenericSchema<string, number> = v.pipe(
  v.string(),
  v.transform(text => readMinutes(tidy(text))),
  v.number('目標時間を、分単位の整数で入力してください（例：30）。'),
  v.check(
    minutes => minutes >= TARGET_MINUTES.least && minutes <= TARGET_MINUTES.most,
    `${TARGET_MINUTES.least}分から${TARGET_MINUTES.most}分の間で入力してください。`,
  ),
);

function readTime(text: string): string {
  const half = /^(午前|午後)|[ap]m$/i.exec(text)?.[0] ?? '';
  const bare = text.replace(half, '').replace('時半', '時30');
  const [, hours, minutes = 0] =
    /^(\d{1,2})(?:時(?:(\d{1,2})分?)?)?$/.exec(bare) ?? /^(\d{1,2})[:.]?(\d\d)$/.exec(bare) ?? [];
  const isAfternoon = /午後|pm/i.test(half);
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (isAfternoon ? 12 : 0) : Number(hours);
  return hour < 24 && Number(minutes) < 60 ? `${twoDigits(hour)}:${twoDigits(Number(minutes))}` : '';
}

export const typedTime: v.GenericSchema<string, string> = v.pipe(
  v.string(),
  v.transform(tidy),
  v.check(text => !/^午[前後]12/.test(text), '「12時」は昼か夜か決められません。0:00〜23:59の形で入力してください。'),
  v.transform(readTime),
  v.nonEmpty('0:00から23:59までの時刻を入力してください（例：7:30）。'),
);

/** A memo as it is counted and saved. */
export const memoTextOf = (typed: string): string => typed.replace(/\r\n?/g, '\n').trim();

export const typedMemo: v.GenericSchema<string, string> = v.pipe(
  v.string(),
  v.transform(memoTextOf),
  v.nonEmpty('メモを入力してください。'),
  v.check(
    text => lengthOf(text) <= MEMO_LIMIT,
    issue => `メモは2,000字までです。あと${lengthOf(issue.input) - MEMO_LIMIT}字減らしてください。`,
  ),
);
