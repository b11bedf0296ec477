import { useAsk } from '../../components';
import type { Draft } from '../../data/records';
import { isAnswered } from '../../study/grading';

/** On a small phone the rubric starts out of view, so an answer is not fixed at no points without a question. */
export function useConfirmGrade(): (draft: Draft, confirm: () => void) => void {
  const ask = useAsk();
  return ({ given, grade }, confirm) => {
    if (grade?.score || !isAnswered(given)) return confirm();
    ask({
      title: '0点で確定しますか？',
      text: '書けた要素があれば、解答例の下の一覧にチェックを付けてください。',
      choices: [{ label: '0点で確定する', look: 'second', onPress: confirm }],
      dismiss: '採点に戻る',
    });
  };
}
