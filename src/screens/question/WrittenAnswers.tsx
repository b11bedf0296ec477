import type { ReactElement } from 'react';
import { Group, Prose, Txt } from '../../components';
import type { WrittenQuestion } from '../../data/content';
import { fold } from '../../study/search';

/** The learner's answer beside the model, with the keywords highlighted in each. */
export function WrittenAnswers({ question, text }: { question: WrittenQuestion; text?: string }): ReactElement {
  const words = question.keywords.map(fold);
  return (
    <>
      {text !== undefined && (
        <Group title="あなたの解答">
          {text ? <Prose text={text} words={words} /> : <Txt tone="muted">（未記入）</Txt>}
        </Group>
      )}
      <Group title="解答例（色付きはキーワード）">
        <Prose text={question.answer} words={words} />
      </Group>
    </>
  );
}
