import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Body, Field } from '../../components';
import { WRITTEN_LIMIT, type WrittenQuestion } from '../../data/content';
import { lengthOf } from '../../data/records';
import { excessLength, textOf, writtenOf } from '../../study/grading';
import { Caption } from './Caption';
import { Stem } from './Stem';
import type { QuestionProps } from './types';

/** The field stays above the keyboard while the facts scroll behind it. */
export function WrittenQuestionView({ question, draft, onEdit, notice }: QuestionProps<WrittenQuestion>): ReactElement {
  const excess = excessLength(draft.given);
  return (
    <View className="flex-1">
      <Body>
        {notice}
        <Caption question={question} />
        <Stem text={question.stem} />
      </Body>
      <View className="border-t border-line px-gutter py-2">
        <Field
          label="解答（40字程度）"
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          className="max-h-44 min-h-28"
          defaultValue={textOf(draft.given)}
          counter={{ length: lengthOf(writtenOf(draft.given)), limit: WRITTEN_LIMIT }}
          hint={excess ? `解答は${WRITTEN_LIMIT}字までです。あと${excess}字減らしてください。` : undefined}
          onChangeText={given => onEdit({ given })}
        />
      </View>
    </View>
  );
}
