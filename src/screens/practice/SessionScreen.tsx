import { useCallback, type ReactElement } from 'react';
import { ActionButton, Body, EmptyState, Footer, Page, TouchWatch } from '../../components';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { editDraft, endPractice, nextQuestion, submitAnswer } from '../../store/actions/practice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectAllowance } from '../../store/selectors/access';
import { selectPracticeStep } from '../../store/selectors/sessions';
import { excessLength, isAnswered, isComplete, UNGRADED } from '../../study/grading';
import { AttemptVerdict } from '../explanation/components/Verdict';
import { SessionBar } from './components/SessionBar';
import { SessionBody } from './components/SessionBody';
import { useAutoAdvance } from './useAutoAdvance';

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Question and Explanation, which share one button at the bottom. */
export function SessionScreen({ navigation }: StackProps<'Session'>): ReactElement {
  const { dispatch, getState } = useAppStore();
  const step = useAppSelector(selectPracticeStep);
  const isSpent = useAppSelector(state => selectAllowance(state) === 0);
  const autoAdvance = useAutoAdvance();
  useStudyTime('practice');

  const end = useCallback((): void => {
    const open = getState().records.practice;
    if (!open || !dispatch(endPractice())) return;
    if (open.attemptIds.length) navigation.replace('Summary', { sessionId: open.id });
    else navigation.goBack();
  }, [dispatch, getState, navigation]);

  if (!step) return <Page />;
  const { open, question, attempt } = step;
  const isLocked = isSpent && !attempt;

  const next = (): void => {
    autoAdvance.cancel();
    if (dispatch(nextQuestion()) === 'ended') navigation.replace('Summary', { sessionId: open.id });
  };

  const submit = (): void => {
    if (!dispatch(submitAnswer()) || question.format === 'written') return;
    if (getState().records.settings.autoAdvance && selectPracticeStep(getState())?.attempt?.correct)
      autoAdvance.arm(next);
  };

  const mainAction = (): Action => {
    const { given, grade } = open.draft;
    if (attempt)
      return { label: open.index + 1 < open.questionIds.length ? '次の問題へ' : '結果を見る', onPress: next };
    if (isLocked)
      return { label: 'プレミアムで続ける', onPress: () => navigation.navigate('Paywall', { reason: 'quota' }) };
    if (question.format !== 'written')
      return { label: '解答する', disabled: !isComplete(question, open.draft), onPress: submit };
    if (grade) return { label: '採点を確定する', onPress: submit };
    const label = isAnswered(given) ? '解答する' : '書かずに解答例を見る';
    return { label, disabled: excessLength(given) > 0, onPress: () => dispatch(editDraft({ grade: UNGRADED })) };
  };

  return (
    <TouchWatch onTouch={autoAdvance.cancel}>
      <Page>
        <SessionBar questionId={question.id} index={open.index} count={open.questionIds.length} onEnd={end} />
        {attempt && <AttemptVerdict question={question} attempt={attempt} />}
        {isLocked ? (
          <Body>
            <EmptyState
              glyph="check"
              title="今日の無料分を解き終えました"
              text="この演習の続きは、明日ホームから再開できます。"
            />
          </Body>
        ) : (
          <SessionBody key={`${open.id}-${question.id}`} {...step} />
        )}
        <Footer>
          <ActionButton {...mainAction()} />
        </Footer>
      </Page>
    </TouchWatch>
  );
}
