import { useState, type ReactElement } from 'react';
import { EmptyState, ListBody, Segments, SwitchRow } from '../../../components';
import type { Subject } from '../../../data/content';
import { usePractice } from '../../../hooks/usePractice';
import { useAppSelector } from '../../../store/hooks';
import { selectMistakes } from '../../../store/selectors/review';
import { questionIdsOf } from '../../../study/lists';
import { orderMistakes, type MistakeOrder } from '../../../study/mistakes';
import { PractiseThese } from '../../question/PractiseThese';
import { QuestionRow } from '../../question/QuestionRow';
import { clearingOf } from '../mistakeWords';
import { isInSubjects, SubjectFilter } from './SubjectFilter';

const ORDERS: MistakeOrder[] = ['recent', 'frequent'];
const ORDER_NAMES: Record<MistakeOrder, string> = { recent: '新しい順', frequent: '間違いの多い順' };

export function MistakesSegment(): ReactElement {
  const practice = usePractice();
  const mistakes = useAppSelector(selectMistakes);
  const [subjects, setSubjects] = useState<Subject[]>([]);
  const [order, setOrder] = useState<MistakeOrder>('recent');
  const [showsCleared, setShowsCleared] = useState(false);
  const shown = orderMistakes(
    mistakes.filter(({ cleared, questionId }) => (showsCleared || !cleared) && isInSubjects(subjects, questionId)),
    order,
  );

  const controls = (
    <>
      <SubjectFilter value={subjects} onChange={setSubjects} />
      <Segments label="並び順" options={ORDERS} nameOf={name => ORDER_NAMES[name]} value={order} onChange={setOrder} />
      <SwitchRow title="克服済みも表示" value={showsCleared} onChange={setShowsCleared} />
    </>
  );
  const empty = (
    <EmptyState
      glyph="check"
      title={mistakes.length ? '残っている間違いはありません' : '間違えた問題はありません'}
      text={'間違えた問題はここに集まり、\n2回続けて正解すると克服です。'}
      action={{ label: '新しい問題を解く', onPress: () => practice.drawFresh(subjects[0]) }}
    />
  );
  return (
    <>
      <ListBody
        data={shown}
        keyExtractor={mistake => mistake.questionId}
        ListHeaderComponent={mistakes.length ? controls : null}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <QuestionRow questionId={item.questionId} detail={`間違い${item.count}回・${clearingOf(item)}`} />
        )}
      />
      <PractiseThese questionIds={questionIdsOf(shown)} />
    </>
  );
}
