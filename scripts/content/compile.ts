/** Turns what authors write into the records that the app bundles. */
import { citationFinder } from '../../src/data/citations';
import { POINTS, type CitationIndex, type Content, type Question, type QuickItem } from '../../src/data/content';
import { judgedOf, passagesOf, type Source, type SourceQuestion, type SourceUnit } from './source';

/** The exam that the content is aimed at, and the `year` of a question with no past model. */
const TARGET_YEAR = 2027;

function compileQuestion(unit: SourceUnit, source: SourceQuestion): Question {
  const { id, topic, modelledOn, difficulty, stem, explanation } = source;
  const year = modelledOn ? parseInt(modelledOn, 10) : TARGET_YEAR;
  const unitIds = [unit.id, ...source.alsoUnits];
  const base = { id, subject: unit.subject, topic, year, modelledOn, difficulty, unitIds, stem, explanation };
  if (source.shape === 'written') {
    const { answer, keywords, rubric } = source;
    return {
      ...base,
      format: 'written',
      points: POINTS.written,
      options: [],
      optionNotes: [],
      answer,
      keywords,
      rubric,
    };
  }

  const single = { ...base, format: 'single5', points: POINTS.single5 } as const;
  const standalone = judgedOf(source).flatMap((part, index) => (part.standalone ? [index] : []));
  if (source.shape === 'pair') {
    const { options, answer } = source;
    const statements = source.statements.map(({ text, isTrue, note }) => ({ text, isTrue, note }));
    return {
      ...single,
      asks: `${source.asks}`,
      statements,
      options,
      optionNotes: [],
      answer,
      fixedOrder: true,
      standalone,
    };
  }

  const options = source.options.map(option => option.text);
  const optionNotes = source.options.map(option => option.note);
  if (source.shape === 'multiBlank') {
    const answer = source.answer.map(term => options.indexOf(term));
    return { ...base, format: 'multiBlank', points: POINTS.multiBlank, options, optionNotes, answer };
  }
  const listed = { ...single, options, optionNotes, answer: source.answer, fixedOrder: source.fixedOrder };
  return source.shape === 'pick' ? { ...listed, asks: `${source.asks}`, standalone } : listed;
}

function compileQuickItems({ subject, questions, quick }: SourceUnit, inMocks: Set<string>): QuickItem[] {
  const derived = questions
    .filter(question => !inMocks.has(question.id))
    .flatMap(question =>
      judgedOf(question).flatMap(({ standalone, ...part }, index) =>
        standalone ? [{ id: `${question.id}-${index}`, topic: question.topic, questionId: question.id, ...part }] : [],
      ),
    );
  return [...derived, ...quick].map(({ text, ...item }) => ({ ...item, subject, statement: text }));
}

function indexCitations(source: Source): CitationIndex {
  const findCitations = citationFinder(source.authorities.laws);
  const citedBy: CitationIndex = {};
  for (const { id, kind, text } of passagesOf(source)) {
    if (kind === 'quick') continue;
    for (const key of new Set(findCitations(text).map(citation => citation.key))) {
      citedBy[key] ??= { unitIds: [], questionIds: [] };
      citedBy[key][kind === 'unit' ? 'unitIds' : 'questionIds'].push(id);
    }
  }
  return citedBy;
}

export function compile(source: Source): Content {
  const questions = source.units.flatMap(unit => unit.questions.map(question => compileQuestion(unit, question)));
  const inMocks = new Set(source.mocks.flatMap(mock => mock.questionIds));
  return {
    questions,
    quickItems: source.units.flatMap(unit => compileQuickItems(unit, inMocks)),
    units: source.units
      .map(({ id, subject, title, topics, body }, index) => {
        const questionIds = questions.filter(question => question.unitIds.includes(id)).map(question => question.id);
        return { id, subject, order: index + 1, title, topics, body, questionIds };
      })
      .filter(unit => unit.body),
    mockSets: source.mocks,
    citations: indexCitations(source),
    lawNames: source.authorities.laws,
  };
}
