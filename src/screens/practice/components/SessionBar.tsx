import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Gauge, GlyphButton, TopBar, useAsk } from '../../../components';
import { endPractice } from '../../../store/actions/practice';
import { useAppStore } from '../../../store/hooks';
import { writtenOf } from '../../../study/grading';
import { BookmarkButton } from '../../question/BookmarkButton';

interface Props {
  questionId: string;
  index: number;
  count: number;
}

export const SessionBar = memo(({ questionId, index, count }: Props): ReactElement => {
  const navigation = useNavigation();
  const store = useAppStore();
  const ask = useAsk();
  const leave = (): void => {
    const open = store.getState().records.practice;
    const end = (): void => {
      if (!open || !store.dispatch(endPractice())) return;
      if (open.attemptIds.length) navigation.dispatch(StackActions.replace('Summary', { sessionId: open.id }));
      else navigation.goBack();
    };
    const hasText = open?.verdictId === undefined && writtenOf(open?.draft.given) !== '';
    ask({
      title: '演習をやめますか？',
      text: `中断すると、ホームから同じところを再開できます。${hasText ? '終了すると、書きかけの解答は消えます。' : ''}`,
      choices: [
        { label: '中断する', onPress: navigation.goBack },
        { label: 'ここで終了する', look: 'second', onPress: end },
      ],
      dismiss: '演習を続ける',
    });
  };
  return (
    <>
      <TopBar
        title={`${index + 1} / ${count}問`}
        lead={<GlyphButton glyph="close" label="演習をやめる" onPress={leave} />}
      >
        <BookmarkButton questionId={questionId} />
      </TopBar>
      <Gauge label="演習の進み具合" share={(index + 1) / count} />
    </>
  );
});
