/** Checks each question and quick item by itself: its key, its notes and its links. */
import { KANA, POINTS, WRITTEN_LIMIT } from '../../../src/data/content';
import { judgedOf, notedOf, type Judged, type Source, type SourceQuestion } from '../source';

/** A failed condition gives its message. */
type Finding = string | false;

const OPTION_BY_PLACE =
  /(選択肢|肢)\s?[1-5１-５]|[1-5１-５一二三四五](番目|つ目)の(選択肢|肢|記述)|(上|下|前|次|最初|最後)の(選択肢|肢)|正解は[1-5１-５]/;
const LEANS_ON_STEM = /^(この|その|上記|前記|同じ)|本問|本文(?!書)(で|に|の|は|が)|設問/;

const repeats = (items: string[]): string[] => items.filter((item, index) => items.indexOf(item) !== index);
const blanksIn = (stem: string): string => KANA.filter(label => stem.includes(`［${label}］`)).join('');

function checkJudged({ text, isTrue, note, standalone }: Judged): Finding[] {
  return [
    isTrue !== note.startsWith('正しい。') && `a note opens with 正しい。 exactly when its statement is true: ${text}`,
    Boolean(standalone) && LEANS_ON_STEM.test(text) && `a standalone statement leans on its question: ${text}`,
  ];
}

function checkKey(question: SourceQuestion): Finding[] {
  switch (question.shape) {
    case 'pick': {
      const wanted = question.options.flatMap((option, index) => (option.isTrue === question.asks ? [index] : []));
      return [
        wanted.join() !== String(question.answer) && `answer is ${question.answer}, but the options give [${wanted}]`,
      ];
    }
    case 'pair': {
      const { statements, options, asks, answer } = question;
      const wanted = statements
        .flatMap((statement, index) => (statement.isTrue === asks ? [KANA[index]] : []))
        .join('・');
      return [
        options[answer] !== wanted && `answer is ${options[answer]}, but the statements give ${wanted}`,
        [...new Set(options)].sort().join() !== options.join() && 'the pairs must differ and be in kana order',
        options.join().includes(KANA[statements.length]) && 'a pair names a statement that is not there',
      ];
    }
    case 'fill': {
      const blanks = blanksIn(question.stem);
      const cellsOf = (text: string): string =>
        text
          .split('　')
          .map(cell => (cell[1] === '：' ? cell[0] : '?'))
          .join('');
      return question.options.map(
        ({ text }) =>
          blanks.length > 1 && cellsOf(text) !== blanks && `write one cell for each blank, as ア：…　イ：…: ${text}`,
      );
    }
    case 'multiBlank':
      return [
        blanksIn(question.stem.replace(/^.*/, '')) !== 'アイウエ' &&
          'the stem needs a line of instruction, then a passage with the blanks ［ア］ to ［エ］',
        repeats(question.answer).length > 0 && 'one term fills two blanks',
        ...question.answer.map((term, blank) => {
          const opening = `［${KANA[blank]}］に入る。`;
          const note = question.options.find(option => option.text === term)?.note;
          return !note?.startsWith(opening) && `${term} must be an option whose note opens with ${opening}`;
        }),
        ...question.options.map(
          ({ text, note }) =>
            !question.answer.includes(text) &&
            !note.startsWith('入らない。') &&
            `the note of ${text} must open with 入らない。`,
        ),
      ];
    case 'written': {
      const length = [...question.answer].length;
      return [
        length > WRITTEN_LIMIT && `the model answer has ${length} characters`,
        question.rubric.reduce((sum, row) => sum + row.points, 0) !== POINTS.written && 'the rubric must sum to 20',
        ...question.keywords.map(
          word => !question.answer.includes(word) && `the keyword ${word} is not in the model answer`,
        ),
      ];
    }
  }
}

function checkQuestion(question: SourceQuestion): Finding[] {
  const noted = notedOf(question);
  const asksFalse = /(妥当で|適切で|正しく|合致し|合わ)ない(もの|記述)|誤っている(もの|記述)/.test(question.stem);
  return [
    ...checkKey(question),
    ...judgedOf(question).flatMap(checkJudged),
    'asks' in question && question.asks === asksFalse && 'asks disagrees with the wording of the stem',
    ...repeats(noted.map(part => part.text)).map(text => `an option stands twice: ${text}`),
    ...[question.explanation, ...noted.map(part => part.note)].map(
      prose => OPTION_BY_PLACE.test(prose) && `options are shuffled, so do not name one by place: ${prose}`,
    ),
  ];
}

export function checkQuestions({ units }: Source): string[] {
  const ids = units.flatMap(unit => [...unit.questions, ...unit.quick].map(item => item.id));
  const byItem = units.flatMap(unit =>
    [...unit.questions, ...unit.quick].flatMap(item => {
      const isQuestion = 'shape' in item;
      const serial = isQuestion ? '\\d{3}' : 'q\\d{2,3}';
      const findings: Finding[] = [
        !new RegExp(`^${unit.id}-${serial}$`).test(item.id) && `the id must match ${unit.id}-${serial}`,
        !unit.topics.includes(item.topic) && `the topic must be one of ${unit.topics.join(', ')}`,
        ...(isQuestion ? checkQuestion(item) : checkJudged({ ...item, standalone: true })),
        ...(isQuestion ? item.alsoUnits : []).map(
          id => !units.some(other => other !== unit && other.id === id) && `there is no other unit ${id}`,
        ),
      ];
      return findings.filter(Boolean).map(message => `${item.id}: ${message}`);
    }),
  );
  return [...repeats(ids).map(id => `${id}: the id is used twice`), ...byItem];
}
