import { useCallback, useState, type ReactElement } from 'react';
import { Page } from '../../components';
import type { OpenQuick } from '../../data/records';
import { useAfterVerdict } from '../../hooks/useAfterVerdict';
import { useStudyTime } from '../../hooks/useStudyTime';
import { nextQuick } from '../../store/actions/quick';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectQuickStep } from '../../store/selectors/sessions';
import { markOf } from '../../wording/labels';
import { Verdict } from '../explanation/components/Verdict';
import { QuickBar } from './components/QuickBar';
import { QuickButtons } from './components/QuickButtons';
import { QuickCard } from './components/QuickCard';
import { QuickResult } from './components/QuickResult';

function Round(): ReactElement | null {
  const { dispatch, getState } = useAppStore();
  const step = useAppSelector(selectQuickStep);
  const [finished, setFinished] = useState<OpenQuick | null>(null);
  const isRevealed = useAfterVerdict(step, step?.answer !== undefined)?.answer !== undefined;

  const next = useCallback((): void => {
    const round = getState().records.quick;
    if (round && dispatch(nextQuick()) === 'ended') setFinished(round);
  }, [dispatch, getState]);

  if (!step) return finished && <QuickResult round={finished} />;
  const { open, item, answer } = step;
  return (
    <>
      <QuickBar index={open.index} count={open.questionIds.length} />
      <QuickCard item={item} isRevealed={isRevealed} onSwipe={next} />
      {answer !== undefined && <Verdict correct={answer === item.isTrue} detail={`答えは ${markOf(item.isTrue)}`} />}
      <QuickButtons isRevealed={isRevealed} isLast={open.index + 1 === open.questionIds.length} onNext={next} />
    </>
  );
}

export function QuickScreen(): ReactElement {
  useStudyTime('quick');
  return (
    <Page>
      <Round />
    </Page>
  );
}
