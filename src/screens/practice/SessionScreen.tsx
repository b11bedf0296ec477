import type { ReactElement } from 'react';
import { Page, TouchWatch } from '../../components';
import { useAfterVerdict } from '../../hooks/useAfterVerdict';
import { useStudyTime } from '../../hooks/useStudyTime';
import { useAppSelector } from '../../store/hooks';
import { selectPracticeStep, selectPracticeLocked } from '../../store/selectors/sessions';
import { AttemptVerdict } from '../explanation/components/Verdict';
import { SessionBar } from './components/SessionBar';
import { SessionBody } from './components/SessionBody';
import { SessionButton } from './components/SessionButton';
import { useAutoAdvance, type AutoAdvance } from './useAutoAdvance';

function CurrentStep({ autoAdvance }: { autoAdvance: AutoAdvance }): ReactElement | null {
  const step = useAppSelector(selectPracticeStep);
  const isLocked = useAppSelector(selectPracticeLocked);
  const shown = useAfterVerdict(step, step?.attempt !== undefined);
  if (!step || !shown) return null;
  const { open, question, attempt } = step;
  return (
    <>
      <SessionBar questionId={question.id} index={open.index} count={open.questionIds.length} />
      {attempt && <AttemptVerdict question={question} attempt={attempt} />}
      <SessionBody key={`${open.id}-${question.id}`} step={shown} isLocked={isLocked} />
      <SessionButton step={shown} isLocked={isLocked} autoAdvance={autoAdvance} />
    </>
  );
}

/** Question and Explanation, which share one button at the bottom. */
export function SessionScreen(): ReactElement {
  const autoAdvance = useAutoAdvance();
  useStudyTime('practice');
  return (
    <TouchWatch onTouch={autoAdvance.cancel}>
      <Page>
        <CurrentStep autoAdvance={autoAdvance} />
      </Page>
    </TouchWatch>
  );
}
