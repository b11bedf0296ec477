import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph, Tappable, Txt, useRestingPress } from '../../../components';
import { usePractice } from '../../../hooks/usePractice';
import { useAppSelector, useRecord, useToday } from '../../../store/hooks';
import { selectAllowance } from '../../../store/selectors/access';
import { selectPlanToday } from '../../../store/selectors/plan';
import { selectUnanswered } from '../../../store/selectors/practice';
import { selectDueIds, selectFinalCheckIds } from '../../../store/selectors/review';
import { selectPracticeLocked, selectPracticeStep } from '../../../store/selectors/sessions';
import { countdown } from '../../../wording/formats';
import { useResumeMock } from '../../mock/useResumeMock';
import { useOpenQuick } from '../../quick/useOpenQuick';

interface Step {
  title: string;
  detail: string;
  take: () => void;
}

/** Unfinished work first, then what is due, then what is planned, then something new. */
function useNextStep(): Step {
  const resumeMock = useResumeMock();
  const { startQueue, resume, drawFresh } = usePractice();
  const openQuick = useOpenQuick();
  const step = useAppSelector(selectPracticeStep);
  const isLocked = useAppSelector(selectPracticeLocked);
  const today = useToday();
  const mock = useRecord('mock');
  const quick = useRecord('quick');
  const mockSeconds = useRecord('mockRemainingSec');
  const { count } = useRecord('settings');
  const allowance = useAppSelector(selectAllowance);
  const due = useAppSelector(selectDueIds);
  const planned = useAppSelector(selectPlanToday)?.left ?? [];
  const finalCheck = useAppSelector(selectFinalCheckIds);
  const fresh = useAppSelector(selectUnanswered).length;

  if (step && !isLocked) {
    return {
      title: '演習を再開する',
      detail: `${step.open.questionIds.length}問中${step.open.index + 1}問目から`,
      take: resume,
    };
  }
  if (mock)
    return {
      title: '模擬試験を再開する',
      detail: `残り時間 ${countdown(mockSeconds)}`,
      take: resumeMock,
    };
  if (allowance === 0)
    return { title: '一問一答を解く', detail: '今日の無料分は終了。一問一答は何問でも解けます', take: openQuick };
  if (due.length)
    return {
      title: '今日の復習を始める',
      detail: `残り${due.length}問`,
      take: () => startQueue({ type: 'due' }),
    };
  if (planned.length)
    return {
      title: '今日の計画を進める',
      detail: `残り${planned.length}問`,
      take: () => startQueue({ type: 'plan', date: today }),
    };
  if (finalCheck.length) {
    return {
      title: '直前総点検を始める',
      detail: `対象の${finalCheck.length}問を苦手な順に`,
      take: () => startQueue({ type: 'finalCheck' }),
    };
  }
  if (quick?.index)
    return {
      title: '一問一答を再開する',
      detail: `${quick.questionIds.length}問中${quick.index + 1}問目から`,
      take: openQuick,
    };
  const detail = `全科目から${Math.min(count, allowance, fresh || count)}問`;
  return { title: fresh ? '新しい問題を解く' : '問題を解き直す', detail, take: () => drawFresh() };
}

export function NextStep(): ReactElement {
  const { title, detail, take } = useNextStep();
  const [resting, press] = useRestingPress(take);
  return (
    <Tappable
      className="mx-gutter mb-3 mt-2 flex-row items-center gap-3 rounded-card bg-accent px-5 py-4"
      disabled={resting}
      onPress={press}
    >
      <View className="flex-1">
        <Txt kind="heading" tone="over-accent">
          {title}
        </Txt>
        <Txt kind="small" tone="over-accent">
          {detail}
        </Txt>
      </View>
      <Glyph name="forward" tone="over-accent" />
    </Tappable>
  );
}
