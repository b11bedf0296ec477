import { memo, type ReactElement } from 'react';
import { Body, Deferred, Group, Prose } from '../../../components';
import type { Question } from '../../../data/content';
import type { Attempt } from '../../../data/records';
import { SourceMemos } from '../../memo/components/SourceMemos';
import { FoldedStem } from '../../question/FoldedStem';
import { UnitLinks } from '../../textbook/components/UnitLinks';
import { BlankReasons } from './BlankReasons';
import { History } from './History';
import { SingleReasons } from './SingleReasons';
import { WrittenReasons } from './WrittenReasons';

interface Props {
  question: Question;
  attempt?: Attempt;
  /** The learner has just read the question, so a long one can stay folded. */
  isFresh?: boolean;
}

export const ExplanationView = memo(({ question, attempt, isFresh }: Props): ReactElement => (
  <Body>
    <FoldedStem question={question} startsOpen={!isFresh} />
    {question.format === 'single5' && <SingleReasons question={question} attempt={attempt} />}
    {question.format === 'multiBlank' && <BlankReasons question={question} attempt={attempt} />}
    {question.format === 'written' && <WrittenReasons question={question} attempt={attempt} />}
    <Group title="考え方">
      <Prose rich text={question.explanation} />
    </Group>
    <Deferred>
      <UnitLinks unitIds={question.unitIds} />
      <SourceMemos sourceType="question" sourceId={question.id} />
      <History question={question} />
    </Deferred>
  </Body>
));
