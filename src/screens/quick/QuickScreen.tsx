import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Footer, Page } from '../../components';
import type { OpenQuick } from '../../data/records';
import { useStudyTime } from '../../hooks/useStudyTime';
import { answerQuick, nextQuick } from '../../store/actions/quick';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectQuickStep } from '../../store/selectors/sessions';
import { markOf } from '../../wording/labels';
import { Verdict } from '../explanation/components/Verdict';
import { QuickBar } from './components/QuickBar';
import { QuickCard } from './components/QuickCard';
import { QuickResult } from './components/QuickResult';

export function QuickScreen(): ReactElement {
  const { dispatch, getState } = useAppStore();
  const step = useAppSelector(selectQuickStep);
  const [finished, setFinished] = useState<OpenQuick | null>(null);
  const answeredId = step?.answer === undefined ? undefined : step.item.id;
  // The note is drawn after the verdict, never before it.
  const explainedId = useDeferredValue(answeredId);
  useStudyTime('quick');

  const next = useCallback((): void => {
    const round = getState().records.quick;
    if (round && dispatch(nextQuick()) === 'ended') setFinished(round);
  }, [dispatch, getState]);

  if (!step) return finished ? <QuickResult round={finished} /> : <Page />;
  const { open, item, answer } = step;
  return (
    <Page>
      <QuickBar index={open.index} count={open.questionIds.length} />
      <QuickCard item={item} isRevealed={answeredId === item.id && explainedId === item.id} onSwipe={next} />
      {answer !== undefined && <Verdict correct={answer === item.isTrue} detail={`答えは ${markOf(item.isTrue)}`} />}
      <Footer>
        {answer === undefined ? (
          <View className="flex-row gap-2">
            <ActionButton tall grow glyph="ring" label="正しい" onPress={() => dispatch(answerQuick(true))} />
            <ActionButton tall grow glyph="close" label="誤り" onPress={() => dispatch(answerQuick(false))} />
          </View>
        ) : (
          <ActionButton tall label={open.index + 1 < open.questionIds.length ? '次へ' : '結果を見る'} onPress={next} />
        )}
      </Footer>
    </Page>
  );
}
