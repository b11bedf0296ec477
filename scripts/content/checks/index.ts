import type { Content } from '../../../src/data/content';
import type { Corpus } from '../corpus';
import type { Source } from '../source';
import { checkCitationForm, checkCitationsResolve } from './citations';
import { checkDuplicates } from './duplicates';
import { checkGiveaways } from './giveaways';
import { checkMocks } from './mocks';
import { checkQuestions } from './questions';
import { checkUnits } from './units';

/** Every problem in the content, each as a line that opens with the id of what is wrong. */
export const findProblems = (source: Source, content: Content, corpus?: Corpus): string[] => [
  ...checkQuestions(source),
  ...checkUnits(source),
  ...checkDuplicates(source),
  ...checkGiveaways(source.units.flatMap(unit => unit.questions)),
  ...checkMocks(content),
  ...checkCitationForm(source),
  ...(corpus ? checkCitationsResolve(source, corpus) : []),
];
