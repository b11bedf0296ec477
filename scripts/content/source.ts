/** The shapes that authors write under content/, and the reader of that folder. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CORE_SCHEMA, load } from 'js-yaml';
import * as v from 'valibot';
import { DIFFICULTIES, SUBJECTS } from '../../src/data/content';

const Prose = v.pipe(v.string(), v.trimEnd(), v.nonEmpty());
const Key = v.picklist([0, 1, 2, 3, 4]);
const Noted = v.strictObject({ text: Prose, note: Prose });
const Judged = v.strictObject({ ...Noted.entries, isTrue: v.boolean(), standalone: v.optional(v.boolean()) });

const common = {
  id: Prose,
  topic: Prose,
  modelledOn: v.optional(v.pipe(v.string(), v.regex(/^20\d\d-([1-9]|[1-5]\d|60)$/))),
  alsoUnits: v.optional(v.array(Prose), []),
  difficulty: v.picklist(DIFFICULTIES),
  stem: Prose,
  explanation: Prose,
};

const SourceQuestion = v.variant('shape', [
  v.strictObject({
    ...common,
    shape: v.literal('pick'),
    asks: v.boolean(),
    options: v.pipe(v.array(Judged), v.length(5)),
    fixedOrder: v.optional(v.literal(true)),
    answer: Key,
  }),
  v.strictObject({
    ...common,
    shape: v.literal('pair'),
    asks: v.boolean(),
    statements: v.pipe(v.array(Judged), v.minLength(4), v.maxLength(5)),
    options: v.pipe(v.array(v.pipe(v.string(), v.regex(/^[アイウエ]・[イウエオ]$/))), v.length(5)),
    answer: Key,
  }),
  v.strictObject({
    ...common,
    shape: v.literal('fill'),
    options: v.pipe(v.array(Noted), v.length(5)),
    fixedOrder: v.optional(v.literal(true)),
    answer: Key,
  }),
  v.strictObject({
    ...common,
    shape: v.literal('multiBlank'),
    options: v.pipe(v.array(Noted), v.length(20)),
    answer: v.pipe(v.array(Prose), v.length(4)),
  }),
  v.strictObject({
    ...common,
    shape: v.literal('written'),
    answer: Prose,
    keywords: v.pipe(v.array(Prose), v.minLength(2)),
    rubric: v.pipe(
      v.array(v.strictObject({ element: Prose, points: v.pipe(v.number(), v.minValue(2), v.multipleOf(2)) })),
      v.minLength(2),
    ),
  }),
]);

const SourceQuick = v.strictObject({ id: Prose, topic: Prose, ...Noted.entries, isTrue: v.boolean() });
const UnitEntry = v.strictObject({
  id: Prose,
  subject: v.picklist(SUBJECTS),
  title: Prose,
  topics: v.pipe(v.array(Prose), v.minLength(3), v.maxLength(6)),
});
const SourceMock = v.strictObject({ id: Prose, title: Prose, questionIds: v.pipe(v.array(Prose), v.length(60)) });
const Authorities = v.strictObject({
  laws: v.array(Prose),
  outside: v.array(v.strictObject({ name: Prose, reason: Prose })),
});

export type SourceQuestion = v.InferOutput<typeof SourceQuestion>;
export type Judged = v.InferOutput<typeof Judged>;

export interface SourceUnit extends v.InferOutput<typeof UnitEntry> {
  body: string;
  questions: SourceQuestion[];
  quick: v.InferOutput<typeof SourceQuick>[];
}

export interface Source {
  units: SourceUnit[];
  mocks: v.InferOutput<typeof SourceMock>[];
  authorities: v.InferOutput<typeof Authorities>;
}

const readText = (file: string): string =>
  existsSync(file) ? new TextDecoder().decode(readFileSync(file)).replaceAll('\r\n', '\n') : '';

function readYaml<Schema extends v.GenericSchema>(schema: Schema, file: string): v.InferOutput<Schema> {
  const result = v.safeParse(schema, load(readText(file), { schema: CORE_SCHEMA, filename: file }) ?? []);
  if (result.success) return result.output;
  const lines = result.issues.map(issue => {
    const record = issue.path?.[0].value as { id?: string } | undefined;
    return `${file}: ${record?.id ?? ''} at ${v.getDotPath(issue)}: ${issue.message}`;
  });
  throw new Error(lines.join('\n'));
}

export const readQuestions = (file: string): SourceQuestion[] => readYaml(v.array(SourceQuestion), file);

export function readSource(folder: string): Source {
  const at = (name: string): string => path.join(folder, name);
  const entries = readYaml(v.array(UnitEntry), at('units.yaml'));
  const strays = ['units', 'questions', 'quick']
    .flatMap(part => readdirSync(at(part)).map(name => at(`${part}/${name}`)))
    .filter(file => /\.(md|ya?ml)$/.test(file) && !entries.some(unit => unit.id === path.parse(file).name));
  if (strays.length) throw new Error(`Not named after a unit: ${strays.join(', ')}`);
  return {
    units: entries.map(unit => ({
      ...unit,
      body: readText(at(`units/${unit.id}.md`)).trim(),
      questions: readQuestions(at(`questions/${unit.id}.yaml`)),
      quick: readYaml(v.array(SourceQuick), at(`quick/${unit.id}.yaml`)),
    })),
    mocks: readYaml(v.array(SourceMock), at('mocks.yaml')),
    authorities: readYaml(Authorities, at('authorities.yaml')),
  };
}

/** The sentences of a question that are each true or false. */
export function judgedOf(question: SourceQuestion): Judged[] {
  if (question.shape === 'pick') return question.options;
  return question.shape === 'pair' ? question.statements : [];
}

/** The options or statements of a question that carry a note. */
export function notedOf(question: SourceQuestion): { text: string; note: string }[] {
  if (question.shape === 'written') return [];
  return question.shape === 'pair' ? question.statements : question.options;
}

export interface Passage {
  id: string;
  kind: 'unit' | 'question' | 'quick';
  text: string;
}

/** All the prose of the content, one passage for each unit, question and quick item. */
export const passagesOf = (source: Source): Passage[] =>
  source.units.flatMap((unit): Passage[] => [
    { id: unit.id, kind: 'unit', text: unit.body.replaceAll('**', '') },
    ...unit.questions.map((question): Passage => {
      const parts = notedOf(question).flatMap(part => [part.text, part.note]);
      return { id: question.id, kind: 'question', text: [question.stem, ...parts, question.explanation].join('\n') };
    }),
    ...unit.quick.map((item): Passage => ({ id: item.id, kind: 'quick', text: `${item.text}\n${item.note}` })),
  ]);
