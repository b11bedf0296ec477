import type { ReactElement } from 'react';
import { Group, Row } from '../../../components';
import type { WrittenQuestion } from '../../../data/content';
import type { Attempt } from '../../../data/records';
import { textOf } from '../../../study/grading';
import { WrittenAnswers } from '../../question/WrittenAnswers';

export function WrittenReasons({ question, attempt }: { question: WrittenQuestion; attempt?: Attempt }): ReactElement {
  return (
    <>
      <WrittenAnswers question={question} text={attempt && textOf(attempt.given)} />
      <Group title="採点の要素">
        {question.rubric.map(({ element, points }) => (
          <Row key={element} title={element} value={`${points}点`} />
        ))}
      </Group>
    </>
  );
}
