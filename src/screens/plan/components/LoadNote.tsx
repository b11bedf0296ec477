import type { ReactElement } from 'react';
import { Note } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { selectPremium } from '../../../store/selectors/access';
import { FREE_QUESTIONS } from '../../../study/quota';

/** More than the real paper, which takes three hours. */
const MORE_THAN_A_DAY = 60;

/** A new question comes back twice in its first week. */
const ANSWERS_WITH_REVIEWS = 3;

/** Warns of a daily target that the free quota, or anyone's day, cannot hold. */
export function LoadNote({ perDay }: { perDay: number }): ReactElement {
  const premium = useAppSelector(selectPremium);
  return (
    <>
      {perDay > MORE_THAN_A_DAY && (
        <Note text="1日で解くには多すぎる量です。試験が近いときは、全問を目指さず、復習と間違いノートを優先しましょう。" />
      )}
      {!premium && perDay > FREE_QUESTIONS && (
        <Note
          text={`1日の目標が、無料で解ける${FREE_QUESTIONS}問を超えています。すべて解くにはプレミアムが必要です。`}
        />
      )}
      {!premium && perDay <= FREE_QUESTIONS && perDay * ANSWERS_WITH_REVIEWS > FREE_QUESTIONS && (
        <Note
          text={`無料の1日${FREE_QUESTIONS}問には復習も含まれます。復習の多い日は、計画の分を解ききれないことがあります。`}
        />
      )}
    </>
  );
}
