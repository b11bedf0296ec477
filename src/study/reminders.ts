/**
 * Reminders are planned as dated one-shots, because a repeating notification can neither skip today nor carry that
 * day's count. Three kinds over 14 days stay under both systems' limits on waiting notifications.
 */
import type { Day, ReviewCard, Settings } from '../data/records';
import { addDays, dayOf, daysBetween, daysFrom, instantOn } from './days';

export const REMINDER_KINDS = ['daily', 'review', 'streak'] as const;
const STREAK_WARNING_TIME = '20:00';
const DAYS_AHEAD = 14;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Occurrence {
  day: Day;
  at: number;
  title: string;
  body: string;
}

interface Situation {
  now: number;
  settings: Settings;
  cards: readonly ReviewCard[];
  todayCounts: boolean;
  streak: number;
}

type Message = Pick<Occurrence, 'title' | 'body'> | undefined;

export function planReminders({
  now,
  settings,
  cards,
  todayCounts,
  streak,
}: Situation): Record<ReminderKind, Occurrence[]> {
  const today = dayOf(now);
  const each = (isOn: boolean, time: string, messageOn: (day: Day) => Message): Occurrence[] =>
    daysFrom(today, isOn ? DAYS_AHEAD : 0).flatMap(day => {
      const at = instantOn(day, time);
      const message = messageOn(day);
      return message && at > now ? [{ day, at, ...message }] : [];
    });

  return {
    daily: each(settings.remindOn, settings.remindTime, day => {
      const left = settings.examDate ? daysBetween(day, settings.examDate) : 0;
      const countdown = left > 0 ? `本試験まであと${left}日。` : '';
      return { title: '学習の時間です', body: `${countdown}今日の目標は${settings.dailyTargetMin}分です。` };
    }),
    review: each(settings.reviewRemindOn, settings.reviewRemindTime, day => {
      const count = cards.filter(card => card.due <= day).length;
      return count
        ? { title: `今日の復習が${count}問あります`, body: '忘れかけた今が、覚え直すのによい時期です。' }
        : undefined;
    }),
    streak: each(settings.streakWarn, STREAK_WARNING_TIME, day => {
      const firstOpenDay = todayCounts ? addDays(today, 1) : today;
      if (day < firstOpenDay) return undefined;
      const title =
        streak > 1 && day === firstOpenDay ? `${streak}日間の連続学習が途切れそうです` : '今日はまだ学習していません';
      return { title, body: '1問解けば、今日も学習した日になります。' };
    }),
  };
}
