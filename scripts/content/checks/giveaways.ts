/** Measures whether a key can be told from its length, place or wording, across many questions. */
import { judgedOf, type Judged, type SourceQuestion } from '../source';

/** With fewer cases than this, a share says too little to fail on. */
const ENOUGH_KEYS = 300;
const ENOUGH_STATEMENTS = 60;

export interface Measure {
  name: string;
  hits: number;
  of: number;
  allowed: [least: number, most: number];
  enough: number;
}

/** 0 where the key is the longest option, 4 where it is the shortest. */
function keyLengthRank(question: Extract<SourceQuestion, { shape: 'pick' }>): number {
  const keyLength = question.options[question.answer].text.length;
  return question.options.filter(option => option.text.length > keyLength).length;
}

export function measureGiveaways(questions: SourceQuestion[]): Measure[] {
  const ranks = questions.flatMap(question => (question.shape === 'pick' ? [keyLengthRank(question)] : []));
  const places = questions.flatMap(({ answer }) => (typeof answer === 'number' ? [answer] : []));
  const judged = questions.flatMap(judgedOf);

  const spread = (name: string, values: number[], allowed: Measure['allowed']): Measure[] =>
    [0, 1, 2, 3, 4].map(slot => {
      const hits = values.filter(value => value === slot).length;
      return { name: `${name} ${slot + 1}`, hits, of: values.length, allowed, enough: ENOUGH_KEYS };
    });
  const falseAmong = (name: string, statements: Judged[], allowed: Measure['allowed']): Measure => {
    const hits = statements.filter(statement => !statement.isTrue).length;
    return { name: `false among ${name}`, hits, of: statements.length, allowed, enough: ENOUGH_STATEMENTS };
  };
  const worded = (words: RegExp, allowed: Measure['allowed']): Measure =>
    falseAmong(
      words.source,
      judged.filter(({ text }) => words.test(text)),
      allowed,
    );

  return [
    ...spread('key has length rank', ranks, [0, 27]),
    ...spread('key is option', places, [16, 24]),
    worded(/常に|一切|必ず(?!しも)|いかなる/, [0, 80]),
    worded(/ことがある|場合がある/, [20, 100]),
    worded(/[るいたな]から、|[るいた]ため、|[るいたな]ので、|[るいた]以上、/, [35, 70]),
    worded(/[てで]も、/, [35, 70]),
    falseAmong(
      'standalone statements',
      judged.filter(statement => statement.standalone),
      [40, 60],
    ),
  ];
}

const percentOf = ({ hits, of }: Measure): number => (100 * hits) / Math.max(of, 1);

export const describeMeasure = (measure: Measure): string =>
  `${measure.name}: ${percentOf(measure).toFixed(1)}% of ${measure.of} (allowed ${measure.allowed.join('–')}%)`;

export const checkGiveaways = (questions: SourceQuestion[]): string[] =>
  measureGiveaways(questions)
    .filter(measure => measure.of >= measure.enough)
    .filter(measure => percentOf(measure) < measure.allowed[0] || percentOf(measure) > measure.allowed[1])
    .map(measure => `bank: ${describeMeasure(measure)}`);
