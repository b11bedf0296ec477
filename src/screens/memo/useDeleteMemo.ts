import { useAsk, useNews } from '../../components';
import type { Memo } from '../../data/records';
import { deleteMemo } from '../../store/actions/memos';
import { useAppDispatch } from '../../store/hooks';

/** Deletes a memo once the learner confirms it. */
export function useDeleteMemo(): (memo: Memo, onDeleted?: () => void) => void {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const tell = useNews();
  return (memo, onDeleted) => {
    const onPress = (): void => {
      if (!dispatch(deleteMemo(memo))) return;
      tell('メモを削除しました');
      onDeleted?.();
    };
    ask({
      title: 'このメモを削除しますか？',
      text: '削除したメモは元に戻せません。',
      choices: [{ label: '削除する', look: 'harmful', onPress }],
    });
  };
}
