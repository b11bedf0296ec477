import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt, useAnnouncement } from '../../../components';
import type { Question } from '../../../data/content';
import type { Attempt } from '../../../data/records';
import { optionOrder } from '../../../study/shuffle';
import { markOf } from '../../../wording/labels';

export function Verdict({ correct, detail }: { correct: boolean; detail: string }): ReactElement {
  const word = correct ? '正解' : '不正解';
  const tone = correct ? 'right' : 'wrong';
  const spoken = `${word}。${detail}`;
  useAnnouncement(spoken);
  return (
    <View
      accessible
      aria-label={spoken}
      testID="verdict"
      className={`flex-row items-center gap-2 px-gutter py-2.5 ${correct ? 'bg-right-wash' : 'bg-wrong-wash'}`}
    >
      <Txt kind="title" tone={tone}>
        {`${markOf(correct)} ${word}`}
      </Txt>
      <Txt bold className="flex-1 text-right">
        {detail}
      </Txt>
    </View>
  );
}

/** Names the right option by the number that it was shown with, or else gives the points, partial ones included. */
export function AttemptVerdict({ question, attempt }: { question: Question; attempt: Attempt }): ReactElement {
  const detail =
    question.format === 'single5'
      ? `答えは ${optionOrder(question, attempt.seed).indexOf(question.answer) + 1}`
      : `${attempt.points} / ${question.points}点`;
  return <Verdict correct={attempt.correct} detail={detail} />;
}
