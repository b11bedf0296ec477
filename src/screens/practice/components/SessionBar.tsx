import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Gauge, GlyphButton, TopBar, useAsk } from '../../../components';
import { useAppStore } from '../../../store/hooks';
import { writtenOf } from '../../../study/grading';
import { BookmarkButton } from '../../question/BookmarkButton';

interface Props {
  questionId: string;
  index: number;
  count: number;
  onEnd: () => void;
}

export const SessionBar = memo(({ questionId, index, count, onEnd }: Props): ReactElement => {
  const navigation = useNavigation();
  const store = useAppStore();
  const ask = useAsk();
  const leave = (): void => {
    const open = store.getState().records.practice;
    const hasText = open?.verdictId === undefined && writtenOf(open?.draft.given) !== '';
    ask({
      title: '演習をやめますか？',
      text: `中断すると、ホームから同じところを再開できます。${hasText ? '終了すると、書きかけの解答は消えます。' : ''}`,
      choices: [
        { label: '中断する', onPress: navigation.goBack },
        { label: 'ここで終了する', look: 'second', onPress: onEnd },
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
