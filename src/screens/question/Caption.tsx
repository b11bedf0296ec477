import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../components';
import type { Question } from '../../data/content';
import { DIFFICULTY_NAMES, originOf, placeOf, SUBJECT_NAMES } from '../../wording/labels';

/** Until a question is answered its topic is withheld, since a topic such as 留置権 can be the answer. */
export function Caption({ question, isAnswered }: { question: Question; isAnswered?: boolean }): ReactElement {
  return (
    <View className="pb-2 pt-3">
      <Txt kind="small" tone="muted" bold>
        {isAnswered ? placeOf(question) : SUBJECT_NAMES[question.subject]}
      </Txt>
      <Txt kind="small" tone="muted">{`${originOf(question)}（${DIFFICULTY_NAMES[question.difficulty]}）`}</Txt>
    </View>
  );
}
