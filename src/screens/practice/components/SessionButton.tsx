import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { ActionButton, Footer } from '../../../components';
import { editDraft, nextQuestion, submitAnswer } from '../../../store/actions/practice';
import { useAppStore } from '../../../store/hooks';
import { selectPracticeStep, type PracticeStep } from '../../../store/selectors/sessions';
import { excessLength, isAnswered, isComplete, UNGRADED } from '../../../study/grading';
import { useConfirmGrade } from '../../question/useConfirmGrade';
import type { AutoAdvance } from '../useAutoAdvance';

interface Props {
  step: PracticeStep;
  isLocked: boolean;
  autoAdvance: AutoAdvance;
}

export const SessionButton = memo(
  ({ step: { open, question, attempt }, isLocked, autoAdvance }: Props): ReactElement => {
    const navigation = useNavigation();
    const confirmGrade = useConfirmGrade();
    const { dispatch, getState } = useAppStore();

    const next = (): void => {
      autoAdvance.cancel();
      if (dispatch(nextQuestion()) === 'ended')
        navigation.dispatch(StackActions.replace('Summary', { sessionId: open.id }));
    };

    const submit = (): void => {
      if (!dispatch(submitAnswer()) || question.format === 'written') return;
      if (getState().records.settings.autoAdvance && selectPracticeStep(getState())?.attempt?.correct)
        autoAdvance.arm(next);
    };

    const action = (): ComponentProps<typeof ActionButton> => {
      const { given, grade } = open.draft;
      if (attempt)
        return { label: open.index + 1 < open.questionIds.length ? '次の問題へ' : '結果を見る', onPress: next };
      if (isLocked)
        return { label: 'プレミアムで続ける', onPress: () => navigation.navigate('Paywall', { reason: 'quota' }) };
      if (question.format !== 'written')
        return { label: '解答する', disabled: !isComplete(question, open.draft), onPress: submit };
      if (grade) return { label: '採点を確定する', onPress: () => confirmGrade(open.draft, submit) };
      const label = isAnswered(given) ? '解答する' : '書かずに解答例を見る';
      return { label, disabled: excessLength(given) > 0, onPress: () => dispatch(editDraft({ grade: UNGRADED })) };
    };

    return (
      <Footer>
        {/* Remounting restarts the tap debounce, so a tap just after auto-advance does not act on the new question. */}
        <ActionButton key={open.index} {...action()} />
      </Footer>
    );
  },
);
