import { memo, type ReactElement } from 'react';
import { BlankQuestionView } from './BlankQuestionView';
import { SingleQuestionView } from './SingleQuestionView';
import type { QuestionProps } from './types';
import { WrittenQuestionView } from './WrittenQuestionView';

/** A question to be answered, in practice or in a mock. Give it a new `key` for each question. */
export const QuestionView = memo(({ question, ...rest }: QuestionProps): ReactElement => {
  if (question.format === 'single5') return <SingleQuestionView question={question} {...rest} />;
  if (question.format === 'multiBlank') return <BlankQuestionView question={question} {...rest} />;
  return <WrittenQuestionView question={question} {...rest} />;
});
