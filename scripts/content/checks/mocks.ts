/** Holds each mock set to the layout of the real paper. */
import type { Content, Format } from '../../../src/data/content';

/** In paper order: how many questions, their format, and the units they come from. */
const SECTIONS: [count: number, format: Format, units: RegExp][] = [
  [2, 'single5', /^basic/],
  [5, 'single5', /^constitution/],
  [3, 'single5', /^admin-(principles|acts|instruments)/],
  [3, 'single5', /^admin-procedure/],
  [3, 'single5', /^admin-appeals/],
  [3, 'single5', /^admin-(revocation-suit|other-suits)/],
  [2, 'single5', /^admin-state-liability/],
  [3, 'single5', /^admin-local-government/],
  [2, 'single5', /^admin/],
  [9, 'single5', /^civil/],
  [1, 'single5', /^commercial-code/],
  [4, 'single5', /^commercial-(shares|organs)/],
  [1, 'multiBlank', /^constitution/],
  [2, 'multiBlank', /^admin/],
  [1, 'written', /^admin/],
  [2, 'written', /^civil/],
  [5, 'single5', /^general-society/],
  [2, 'single5', /^general-statutes/],
  [4, 'single5', /^general-information/],
  [3, 'single5', /^general-reading/],
];

const PAPER = SECTIONS.flatMap(([count, format, units]) => Array.from({ length: count }, () => ({ format, units })));

export function checkMocks({ mockSets, questions }: Content): string[] {
  const unused = new Map(questions.map(question => [question.id, question]));
  return mockSets.flatMap(mock =>
    mock.questionIds.flatMap((id, index) => {
      const place = `${mock.id}: question ${index + 1} (${id})`;
      const question = unused.get(id);
      unused.delete(id);
      if (!question) return [`${place} is not in the bank, or is in a mock already`];
      const { format, units } = PAPER[index];
      const fits = question.format === format && units.test(question.unitIds[0]);
      return fits ? [] : [`${place} must be ${format}, from a unit matching ${units}`];
    }),
  );
}
