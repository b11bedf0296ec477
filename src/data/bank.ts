/** The bundled content. Each file is loaded when it is first needed, so that Home pays only for the questions. */
import { citationFinder } from './citations';
import type { CitationIndex, MockSet, Question, QuickItem, Unit } from './content';
import { once } from './once';

interface Shelf<T> {
  all: () => T[];
  find: (id: string) => T | undefined;
  /** The items with these ids, in that order, less any that have left the bank. */
  pick: (ids: readonly string[]) => T[];
}

function shelf<T extends { id: string }>(load: () => T[]): Shelf<T> {
  const all = once(load);
  const byId = once(() => new Map(all().map(item => [item.id, item])));
  const find = (id: string): T | undefined => byId().get(id);
  return { all, find, pick: ids => ids.flatMap(id => find(id) ?? []) };
}

export const bank = {
  questions: shelf<Question>(() => require('../../assets/content/questions.json')),
  quickItems: shelf<QuickItem>(() => require('../../assets/content/quickItems.json')),
  units: shelf<Unit>(() => require('../../assets/content/units.json')),
  mockSets: shelf<MockSet>(() => require('../../assets/content/mockSets.json')),
  citations: once((): CitationIndex => require('../../assets/content/citations.json')),
  citationFinder: once(() => citationFinder(require('../../assets/content/lawNames.json'))),
};
