import { useNavigation } from '@react-navigation/native';
import { bank } from '../../data/bank';
import type { MemoTarget } from '../../data/records';
import { placeOf } from '../../wording/labels';

/** What a memo was written about, and the way back to it. There is no way back to one that has left the bank. */
export function useMemoSource({ sourceType, sourceId }: MemoTarget): { name: string; open?: () => void } {
  const navigation = useNavigation();
  const unit = sourceType === 'unit' && bank.units.find(sourceId);
  const question = sourceType === 'question' && bank.questions.find(sourceId);
  if (unit) return { name: `テキスト：${unit.title}`, open: () => navigation.navigate('Unit', { unitId: sourceId }) };
  if (question)
    return {
      name: `問題：${placeOf(question)}`,
      open: () => navigation.navigate('Explanation', { questionId: sourceId }),
    };
  return { name: '掲載を終えた教材' };
}
