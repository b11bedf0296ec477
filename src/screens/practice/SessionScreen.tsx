import { Activity, type ReactElement } from 'react';
import { Page, TouchWatch } from '../../components';
import { useAfterVerdict } from '../../hooks/useAfterVerdict';
import { useStudyTime } from '../../hooks/useStudyTime';
import { useAppSelector } from '../../store/hooks';
import { getNextPracticeStep, selectPracticeLocked, selectPracticeStep } from '../../store/selectors/sessions';
import { AttemptVerdict } from '../explanation/components/Verdict';
import { SessionBar } from './components/SessionBar';
import { SessionBody } from './components/SessionBody';
import { SessionButton } from './components/SessionButton';
import { useAutoAdvance, type AutoAdvance } from './useAutoAdvance';

function CurrentStep({ autoAdvance }: { autoAdvance: AutoAdvance }): ReactElement | null {
  const step = useAppSelector(selectPracticeStep);
  const isLocked = useAppSelector(selectPracticeLocked);
  const visibleStep = useAfterVerdict(step, step?.attempt !== undefined);
  if (!step || !visibleStep) return null;
  const { open, question, attempt } = step;
  // The next question is pre-rendered, hidden, while the explanation is on screen.
  const nextStep = visibleStep.attempt && getNextPracticeStep(visibleStep.open);
  const mountedSteps = nextStep ? [visibleStep, nextStep] : [visibleStep];
  return (
    <>
      <SessionBar questionId={question.id} index={open.index} count={open.questionIds.length} />
      {attempt && <AttemptVerdict question={question} attempt={attempt} />}
      {mountedSteps.map(mountedStep => (
        <Activity
          key={`${open.id}-${mountedStep.open.index}`}
          mode={mountedStep === visibleStep ? 'visible' : 'hidden'}
        >
          <SessionBody step={mountedStep} isLocked={isLocked} />
        </Activity>
      ))}
      <SessionButton step={visibleStep} isLocked={isLocked} autoAdvance={autoAdvance} />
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
