/** The backup file: one JSON object with the app's name, a version, a date and every record of the learner's own. */
import * as v from 'valibot';
import { bank } from '../../data/bank';
import type { Format } from '../../data/content';
import { FORMAT_VERSION } from '../persistence/journal';
import { OWN_SINGLE_NAMES, OWN_TABLE_NAMES, SINGLES, TABLES, type OwnData, type RowKey } from '../persistence/layout';
import { inSlices, type Progress } from '../persistence/progress';

export const MOST_BYTES = 128 * 1024 * 1024;
const APP = 'akizakura';
const ROWS_AT_ONCE = 1000;

export interface Backup {
  exportedAt: number;
  data: OwnData;
}

export type Refusal =
  'tooLarge' | 'empty' | 'notUtf8' | 'notJson' | 'cutShort' | 'otherApp' | 'newerVersion' | 'badValue';
export type BackupPart = keyof OwnData | 'version' | 'exportedAt';

export class BackupError extends Error {
  constructor(
    readonly refusal: Refusal,
    /** For a bad value: the part that holds it and, in a list, its row counted from 1. */
    readonly part?: BackupPart,
    readonly row?: number,
  ) {
    super([refusal, part, row].filter(Boolean).join(' '));
  }
}

/** A decoder emits this for invalid UTF-8. `writeBackup` escapes it, so a raw one means that text was lost. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export const writeBackup = (data: OwnData, now: number): string =>
  JSON.stringify({ app: APP, version: FORMAT_VERSION, exportedAt: new Date(now).toISOString(), ...data }).replaceAll(
    REPLACEMENT_CHARACTER,
    '\\ufffd',
  );

function parseFile(text: string): Record<string, unknown> {
  // `trim` takes a byte order mark too.
  const json = text.trim();
  if (!json) throw new BackupError('empty');
  if (json.startsWith('{') && json.includes(REPLACEMENT_CHARACTER)) throw new BackupError('notUtf8');
  let file: unknown;
  try {
    file = JSON.parse(json);
  } catch {
    throw new BackupError(json.startsWith('{') && json.includes(`"${APP}"`) ? 'cutShort' : 'notJson');
  }
  if (!v.is(v.looseObject({ app: v.literal(APP) }), file)) throw new BackupError('otherApp');
  if (typeof file.version === 'number' && file.version > FORMAT_VERSION) throw new BackupError('newerVersion');
  if (file.version !== FORMAT_VERSION) throw new BackupError('badValue', 'version');
  return file;
}

function check<T>(schema: v.GenericSchema<unknown, T>, value: unknown, part: BackupPart, firstRow?: number): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  throw new BackupError('badValue', part, firstRow && firstRow + Number(result.issues[0].path?.[0].key));
}

/** The steps that validate a table a thousand rows at a time, collecting them in `rows`. */
function tableSteps<Name extends (typeof OWN_TABLE_NAMES)[number]>(
  name: Name,
  value: unknown,
  rows: unknown[],
): (() => void)[] {
  if (!Array.isArray(value)) throw new BackupError('badValue', name);
  const { schema, keyOf } = TABLES[name];
  const keys = new Set<RowKey>();
  return Array.from({ length: Math.ceil(value.length / ROWS_AT_ONCE) }, () => () => {
    check(schema, value.slice(rows.length, rows.length + ROWS_AT_ONCE), name, rows.length + 1).forEach(row => {
      rows.push(row);
      if (keys.add(keyOf(row)).size < rows.length) throw new BackupError('badValue', name, rows.length);
    });
  });
}

const GIVEN_TYPES: Record<Format, string> = { single5: 'number', multiBlank: 'object', written: 'string' };

/** An answer must be of its question's format and worth no more than it. A question that has left the bank passes. */
function checkAnswers({ attempts }: OwnData): void {
  const index = attempts.findIndex(({ questionId, given, points }) => {
    const question = bank.questions.find(questionId);
    return question && (typeof given !== GIVEN_TYPES[question.format] || points > question.points);
  });
  if (index >= 0) throw new BackupError('badValue', 'attempts', index + 1);
}

const ExportedAt = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.number());

/** Rejects with a `BackupError` unless all of the file is sound. */
export async function readBackup(text: string, onProgress?: Progress): Promise<Backup> {
  const file = parseFile(text);
  const exportedAt = check(ExportedAt, file.exportedAt, 'exportedAt');
  const parts: Record<string, unknown> = {};
  for (const name of OWN_SINGLE_NAMES) parts[name] = check<unknown>(SINGLES[name].schema, file[name], name);
  const steps = OWN_TABLE_NAMES.flatMap(name => tableSteps(name, file[name], (parts[name] = [])));
  await inSlices(steps, 10, step => step(), onProgress);
  const data = parts as OwnData;
  checkAnswers(data);
  return { exportedAt, data };
}
