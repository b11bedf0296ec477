/**
 * What a learner stores. Each schema is its record's only definition: the type, the check on load and the check on
 * restore all come from it. Released stores and backups must keep passing them (docs/data.md).
 */
import * as v from 'valibot';
import { DIFFICULTIES, FORMATS, SUBJECTS } from './content';

export const SESSION_COUNTS = [5, 10, 20] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['normal', 'large', 'largest'] as const;
export const SOURCES = ['all', 'unanswered', 'bookmarked'] as const;
export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;
export const TARGET_MINUTES = { least: 10, most: 300 };
export const MEMO_LIMIT = 2000;
export const MOCK_SECONDS = 3 * 60 * 60;
export const LOWEST_EASE = 1.3;
export const LONGEST_INTERVAL = 36_500;

const DAY_SHAPE = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isDay(text: string): boolean {
  if (!DAY_SHAPE.test(text)) return false;
  const date = Number(text.slice(8));
  return date <= 28 || date <= new Date(Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)), 0)).getUTCDate();
}

/** Length as the limits count it: in code points, so that 𠮟 is one character. */
export const lengthOf = (text: string): number => Array.from(text).length;

/** One check rather than a pipe of four, since a restore runs it a million times. */
const whole = (least: number, most = 1e9): v.GenericSchema<number> =>
  v.custom<number>(value => Number.isInteger(value) && (value as number) >= least && (value as number) <= most);
const isDistinct = <T>(items: T[]): boolean => new Set(items).size === items.length;

/** A local calendar date, `2027-01-07`. It is fixed when a record is written, and sorts as text. */
const Day = v.custom<string>(value => typeof value === 'string' && isDay(value));
/** Milliseconds since 1970. */
const Instant = whole(0, Date.UTC(9999, 0));
const Seconds = v.pipe(v.number(), v.minValue(0), v.maxValue(1e9));
const Serial = whole(0);
const ContentId = v.custom<string>(value => typeof value === 'string' && /^[a-z]+-[\w-]{1,80}$/.test(value));
const ContentIds = v.pipe(v.array(ContentId), v.minLength(1), v.check(isDistinct));
const Subject = v.picklist(SUBJECTS);
const SelfScore = v.pipe(whole(0, 20), v.multipleOf(2));
const ClockTime = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const Settings = v.object({
  onboarded: v.boolean(),
  examDate: v.nullable(Day),
  dailyTargetMin: whole(TARGET_MINUTES.least, TARGET_MINUTES.most),
  count: v.picklist(SESSION_COUNTS),
  shuffle: v.boolean(),
  autoAdvance: v.boolean(),
  theme: v.picklist(THEMES),
  textSize: v.picklist(TEXT_SIZES),
  remindOn: v.boolean(),
  remindTime: ClockTime,
  reviewRemindOn: v.boolean(),
  reviewRemindTime: ClockTime,
  streakWarn: v.boolean(),
  quickSubjects: v.array(Subject),
});

/** The last choices in practice setup. An empty list leaves that property open. */
export const Filter = v.object({
  subjects: v.array(Subject),
  topics: v.array(v.string()),
  formats: v.array(v.picklist(FORMATS)),
  difficulties: v.array(v.picklist(DIFFICULTIES)),
  years: v.array(whole(1900, 9999)),
  source: v.picklist(SOURCES),
});

/** An answer by original option index: one option, a term or null for each blank, or written text. */
const Given = v.union([whole(0, 4), v.pipe(v.array(v.nullable(whole(0, 19))), v.length(4)), v.string()]);

/** Pencil marks: options struck out, and each statement marked ○ (true), × (false) or not at all. */
const pencil = {
  struck: v.optional(v.array(whole(0, 4))),
  marks: v.optional(v.pipe(v.array(v.nullable(v.boolean())), v.maxLength(5))),
};

const SelfGrade = v.object({ ticked: v.array(whole(0, 9)), score: SelfScore });

/** A question being worked on. A written one has `grade` from the moment its model answer is shown. */
const Draft = v.object({ given: v.optional(Given), ...pencil, grade: v.optional(SelfGrade) });

export const Attempt = v.object({
  id: Serial,
  questionId: ContentId,
  sessionId: Serial,
  given: Given,
  correct: v.boolean(),
  points: SelfScore,
  answeredAt: Instant,
  day: Day,
  seconds: whole(0),
  /** Gives the order in which the options were shown. Absent where they were not shuffled. */
  seed: v.optional(Serial),
  ...pencil,
});

const started = { id: Serial, questionIds: ContentIds, startedAt: Instant, seconds: Seconds };
const pointsAtQuestion = (open: { index: number; questionIds: string[] }): boolean =>
  open.index < open.questionIds.length;

/** The list that a session takes its questions from, where a later session can continue with the rest. */
const QuestionQueue = v.variant('type', [
  v.object({ type: v.literal('due'), subject: v.optional(Subject) }),
  v.object({ type: v.literal('finalCheck') }),
  v.object({ type: v.literal('plan'), date: Day }),
]);

/** A finished session. One under way is an `OpenPractice`, `OpenQuick` or `OpenMock`. */
export const Session = v.object({
  ...started,
  kind: v.picklist(['practice', 'quick', 'review', 'mock']),
  queue: v.optional(QuestionQueue),
  attemptIds: v.array(Serial),
  endedAt: Instant,
});

export const OpenPractice = v.pipe(
  v.object({
    ...started,
    kind: v.picklist(['practice', 'review']),
    queue: v.optional(QuestionQueue),
    attemptIds: v.array(Serial),
    index: whole(0),
    seed: v.optional(Serial),
    /** The free quota made it shorter than was asked for. */
    cutShort: v.boolean(),
    draft: Draft,
    questionSeconds: Seconds,
    /** The attempt whose explanation is showing. */
    verdictId: v.optional(Serial),
  }),
  v.check(open => pointsAtQuestion(open)),
);

export const OpenQuick = v.pipe(
  v.object({ ...started, index: whole(0), answers: v.record(ContentId, v.boolean()) }),
  v.check(open => pointsAtQuestion(open)),
);

export const OpenMock = v.pipe(
  v.object({
    ...started,
    mockSetId: ContentId,
    index: whole(0),
    drafts: v.record(ContentId, Draft),
    questionSeconds: v.record(ContentId, Seconds),
    flagged: v.array(ContentId),
  }),
  v.check(open => pointsAtQuestion(open)),
);

export const MockRemainingSec = v.pipe(Seconds, v.maxValue(MOCK_SECONDS));

/** `given` is absent for a blank. `points` is null for a written answer that awaits self-grading. */
const MockItem = v.object({
  questionId: ContentId,
  subject: Subject,
  given: v.optional(Given),
  points: v.nullable(SelfScore),
  outOf: SelfScore,
  seconds: Seconds,
  attemptId: v.optional(Serial),
});

/** Totals and the verdict are worked out from `items`, so that they cannot disagree with them. */
export const MockResult = v.object({
  sessionId: Serial,
  mockSetId: ContentId,
  day: Day,
  items: v.pipe(
    v.array(MockItem),
    v.maxLength(60),
    v.everyItem(item => (item.points ?? 0) <= item.outOf),
  ),
});

export const ReviewCard = v.object({
  questionId: ContentId,
  ease: v.custom<number>(value => typeof value === 'number' && value >= LOWEST_EASE && value <= 1000),
  interval: whole(1, LONGEST_INTERVAL),
  reps: whole(0),
  due: Day,
  /** The last day on which ease fell. */
  lapsedOn: v.optional(Day),
  /** The last day on which it was answered correctly before it was due. */
  rehearsedOn: v.optional(Day),
});

export const Mistake = v.object({
  questionId: ContentId,
  count: whole(1),
  lastWrongAt: Instant,
  correctRun: whole(0, 2),
  cleared: v.boolean(),
});

export const Bookmark = v.object({ questionId: ContentId, createdAt: Instant });

const memoSource = { sourceType: v.picklist(['question', 'unit']), sourceId: ContentId };

export const Memo = v.object({
  id: Serial,
  ...memoSource,
  text: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check(text => text.length <= MEMO_LIMIT || lengthOf(text) <= MEMO_LIMIT),
  ),
  createdAt: Instant,
  updatedAt: Instant,
});

/** Unsaved text in the memo editor. `id` is absent for a new memo. */
export const MemoDraft = v.object({ id: v.optional(Serial), ...memoSource, text: v.string() });

const CountsBySubject = v.record(Subject, whole(0));

export const StudyDay = v.object({
  date: Day,
  seconds: Seconds,
  questions: whole(0),
  /** By subject, the questions answered for the first time. */
  fresh: CountsBySubject,
});

export const Plan = v.object({ examDate: Day, weekdays: v.array(whole(0, 6)) });

export const PlanDay = v.object({
  date: Day,
  entries: v.array(v.object({ subject: Subject, questionIds: ContentIds, unitIds: v.array(ContentId) })),
  /** The part of that day's `fresh` that does not count: answered before the plan was made, or for another day. */
  freshBefore: v.optional(CountsBySubject),
  /** Fixed for past days at a replan, which hands their unanswered questions to later days. */
  done: v.optional(v.boolean()),
});

export const Entitlement = v.object({
  premium: v.boolean(),
  product: v.optional(v.picklist(PRODUCTS)),
  expiresAt: v.optional(Instant),
  checkedAt: Instant,
});

export const Quota = v.array(v.object({ date: Day, used: whole(0) }));

/** Running totals, which spare start-up and each answer a read of history. */
export const Totals = v.object({
  firstAttempts: v.record(Subject, v.object({ answered: whole(0), correct: whole(0) })),
  correctSeconds: v.record(v.picklist(FORMATS), v.array(whole(0))),
  /** The length of the streak that ended on a known day. */
  streakMark: v.nullable(v.object({ day: Day, length: whole(0) })),
  mocksSat: v.array(ContentId),
});

/** For one question or unit: its latest attempts and its memos, so that neither needs a search. */
export const Links = v.object({ sourceId: ContentId, attemptIds: v.array(Serial), memoIds: v.array(Serial) });

export const SnapshotMark = v.object({ day: Day, slot: v.picklist([0, 1]) });

export type Day = v.InferOutput<typeof Day>;
export type Settings = v.InferOutput<typeof Settings>;
export type Filter = v.InferOutput<typeof Filter>;
export type Given = v.InferOutput<typeof Given>;
export type SelfGrade = v.InferOutput<typeof SelfGrade>;
export type Draft = v.InferOutput<typeof Draft>;
export type Attempt = v.InferOutput<typeof Attempt>;
export type Session = v.InferOutput<typeof Session>;
export type QuestionQueue = v.InferOutput<typeof QuestionQueue>;
export type OpenPractice = v.InferOutput<typeof OpenPractice>;
export type OpenQuick = v.InferOutput<typeof OpenQuick>;
export type OpenMock = v.InferOutput<typeof OpenMock>;
export type MockItem = v.InferOutput<typeof MockItem>;
export type MockResult = v.InferOutput<typeof MockResult>;
export type ReviewCard = v.InferOutput<typeof ReviewCard>;
export type Mistake = v.InferOutput<typeof Mistake>;
export type Memo = v.InferOutput<typeof Memo>;
export type MemoDraft = v.InferOutput<typeof MemoDraft>;
export type MemoTarget = Omit<MemoDraft, 'text'>;
export type StudyDay = v.InferOutput<typeof StudyDay>;
export type Plan = v.InferOutput<typeof Plan>;
export type PlanDay = v.InferOutput<typeof PlanDay>;
export type Entitlement = v.InferOutput<typeof Entitlement>;
export type Product = (typeof PRODUCTS)[number];
export type Quota = v.InferOutput<typeof Quota>;
export type Totals = v.InferOutput<typeof Totals>;
export type Links = v.InferOutput<typeof Links>;
