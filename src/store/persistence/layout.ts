/** Which records are stored, and under which keys. Keys and chunk rules are part of the released format. */
import * as v from 'valibot';
import * as records from '../../data/records';
import { hashOf } from '../../study/shuffle';

/** A small record under a key of its own. */
export interface SingleSpec<T> {
  schema: v.GenericSchema<unknown, T>;
  initial: T;
}

export type RowKey = string | number;

/** Records that grow in number. They are stored in bounded chunks, and a row's key decides its chunk. */
export interface TableSpec<Row> {
  schema: v.GenericSchema<unknown, Row[]>;
  keyOf: (row: Row) => RowKey;
  chunkOf: (key: RowKey) => string;
}

const single = <T>(schema: v.GenericSchema<unknown, T>, initial: NoInfer<T>): SingleSpec<T> => ({ schema, initial });

const table = <Row>(
  row: v.GenericSchema<unknown, Row>,
  keyOf: (row: Row) => RowKey,
  chunkOf: (key: RowKey) => string,
): TableSpec<Row> => ({
  schema: v.array(row),
  keyOf,
  chunkOf,
});

const byHash =
  (chunks: number) =>
  (key: RowKey): string =>
    String(hashOf(String(key)) % chunks);
const bySerial =
  (rows: number) =>
  (key: RowKey): string =>
    String(Math.floor(Number(key) / rows));
const byMonth = (key: RowKey): string => String(key).slice(0, 7);

/** The learner's own records, which a backup carries. */
const OWN_SINGLES = {
  settings: single(records.Settings, {
    onboarded: false,
    examDate: null,
    dailyTargetMin: 30,
    count: 10,
    shuffle: true,
    autoAdvance: false,
    theme: 'system',
    textSize: 'normal',
    remindOn: false,
    remindTime: '19:00',
    reviewRemindOn: false,
    reviewRemindTime: '08:00',
    streakWarn: false,
    quickSubjects: [],
  }),
  filter: single(records.Filter, { subjects: [], topics: [], formats: [], difficulties: [], years: [], source: 'all' }),
  plan: single(v.nullable(records.Plan), null),
  practice: single(v.nullable(records.OpenPractice), null),
  quick: single(v.nullable(records.OpenQuick), null),
  mock: single(v.nullable(records.OpenMock), null),
  mockRemainingSec: single(records.MockRemainingSec, records.MOCK_SECONDS),
  memoDrafts: single(v.array(records.MemoDraft), []),
};

const OWN_TABLES = {
  attempts: table(records.Attempt, row => row.id, bySerial(50)),
  sessions: table(records.Session, row => row.id, bySerial(20)),
  cards: table(records.ReviewCard, row => row.questionId, byHash(32)),
  quickCards: table(records.ReviewCard, row => row.questionId, byHash(64)),
  mistakes: table(records.Mistake, row => row.questionId, byHash(32)),
  bookmarks: table(records.Bookmark, row => row.questionId, byHash(16)),
  memos: table(records.Memo, row => row.id, bySerial(20)),
  days: table(records.StudyDay, row => row.date, byMonth),
  planDays: table(records.PlanDay, row => row.date, byMonth),
  mockResults: table(records.MockResult, row => row.sessionId, bySerial(10)),
};

/** Records of this phone. A backup leaves them out and a restore leaves them alone. */
const DEVICE_SINGLES = {
  entitlement: single(records.Entitlement, { premium: false, checkedAt: 0 }),
  quota: single(records.Quota, []),
  /** `startedAt` of the last mock that this phone opened with premium. */
  mockAdmitted: single(v.nullable(v.number()), null),
  snapshotMark: single(v.nullable(records.SnapshotMark), null),
};

// `totals` and `links` are worked out from the learner's own records, and a restore rebuilds them.
const singles = {
  ...OWN_SINGLES,
  ...DEVICE_SINGLES,
  totals: single(records.Totals, { firstAttempts: {}, correctSeconds: {}, streakMark: null, mocksSat: [] }),
};
const tables = { ...OWN_TABLES, links: table(records.Links, row => row.sourceId, byHash(64)) };

export type SingleName = keyof typeof singles;
export type TableName = keyof typeof tables;
export type Singles = { [Name in SingleName]: (typeof singles)[Name]['initial'] };
export type Rows = { [Name in TableName]: Parameters<(typeof tables)[Name]['keyOf']>[0] };
export type Tables = { [Name in TableName]: Rows[Name][] };

export const SINGLES: { [Name in SingleName]: SingleSpec<Singles[Name]> } = singles;
export const TABLES: { [Name in TableName]: TableSpec<Rows[Name]> } = tables;

const namesOf = <T extends object>(specs: T): (keyof T)[] => Object.keys(specs) as (keyof T)[];

export const SINGLE_NAMES = namesOf(SINGLES);
export const TABLE_NAMES = namesOf(TABLES);
export const OWN_SINGLE_NAMES = namesOf(OWN_SINGLES);
export const OWN_TABLE_NAMES = namesOf(OWN_TABLES);
export const DEVICE_SINGLE_NAMES = namesOf(DEVICE_SINGLES);

export type OwnData = Pick<Singles, keyof typeof OWN_SINGLES> & Pick<Tables, keyof typeof OWN_TABLES>;
export type DerivedData = Pick<Singles, 'totals'> & Pick<Tables, 'links'>;

export const chunkKey = (name: TableName, chunk: string): string => `${name}/${chunk}`;

/** A table's manifest lists its chunks, so that a missing one is noticed. */
export const manifestKey = (name: TableName): string => `manifest/${name}`;
export const Manifest = v.array(v.string());
