/** A mock is passed only above all three lines, as the real exam is. */
import { SUBJECTS, type Subject } from '../data/content';
import type { MockItem } from '../data/records';
import { sumOf } from './lists';

export const PASS_LINES = { total: 180, law: 122, basic: 24 };

export interface Score {
  points: number;
  outOf: number;
}

export interface LineScore extends Score {
  line: number;
  passed: boolean;
}

export interface MockScore extends Record<keyof typeof PASS_LINES, LineScore> {
  passed: boolean;
  /** Written answers that await self-grading. While there are any, the result is provisional. */
  ungraded: MockItem[];
  bySubject: (Score & { subject: Subject })[];
}

const scoreOf = (items: readonly MockItem[]): Score => ({
  points: sumOf(items, item => item.points ?? 0),
  outOf: sumOf(items, item => item.outOf),
});

function against(line: number, items: readonly MockItem[]): LineScore {
  const score = scoreOf(items);
  return { ...score, line, passed: score.points >= line };
}

/** The basic knowledge group is the subject `general`; the subject `basic` (基礎法学) belongs to the law group. */
export function scoreMock(items: readonly MockItem[]): MockScore {
  const total = against(PASS_LINES.total, items);
  const law = against(
    PASS_LINES.law,
    items.filter(item => item.subject !== 'general'),
  );
  const basic = against(
    PASS_LINES.basic,
    items.filter(item => item.subject === 'general'),
  );
  return {
    total,
    law,
    basic,
    passed: total.passed && law.passed && basic.passed,
    ungraded: items.filter(item => item.points === null),
    bySubject: SUBJECTS.map(subject => ({ subject, ...scoreOf(items.filter(item => item.subject === subject)) })),
  };
}
