import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../../components';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { usePractice } from '../../../hooks/usePractice';
import { useAppSelector, useRecord } from '../../../store/hooks';
import { selectIsPlanStale, selectPlan, selectPlanToday } from '../../../store/selectors/plan';
import { selectDueIds } from '../../../store/selectors/review';
import { DraftRows } from '../../memo/components/DraftRows';
import { useOpenQuick } from '../../quick/useOpenQuick';

function PlanRow(): ReactElement {
  const navigation = useNavigation();
  const practice = usePractice();
  const plan = useAppSelector(selectPlan);
  const row = useAppSelector(selectPlanToday);
  const isPlanStale = useAppSelector(selectIsPlanStale);
  const openPlan = (): void => navigation.navigate('Plan');
  if (isPlanStale) {
    return <Row glyph="plan" title="学習計画" detail="試験日が変わりました。組み直しましょう" onPress={openPlan} />;
  }
  if (row?.left.length) {
    return (
      <Row
        glyph="plan"
        title="計画の続き"
        detail={`今日の分は残り${row.left.length}問`}
        onPress={() => practice.startQueue({ type: 'plan', date: row.day.date })}
      />
    );
  }
  const restDay = row ? '今日の分は完了しました' : '今日の予定はありません';
  const detail = plan ? restDay : '試験日から逆算して作ります';
  return <Row glyph="plan" title="学習計画" detail={detail} onPress={openPlan} />;
}

export function StudyMenu(): ReactElement {
  const navigation = useNavigation();
  const practice = usePractice();
  const openTab = useOpenTab();
  const openQuick = useOpenQuick();
  const due = useAppSelector(selectDueIds);
  const quick = useRecord('quick');
  const mock = useRecord('mock');
  return (
    <>
      <DraftRows />
      <Row
        glyph="review"
        title="今日の復習"
        detail={due.length ? `復習どきの${due.length}問` : '今日の分はありません'}
        onPress={() => (due.length ? practice.startQueue({ type: 'due' }) : openTab('Review', { segment: 'due' }))}
      />
      <PlanRow />
      <Row
        glyph="quick"
        title="一問一答"
        detail={quick ? `${quick.index + 1}問目から再開` : '○×で10問。すきま時間に'}
        onPress={openQuick}
      />
      <Row
        glyph="mock"
        title="模擬試験"
        detail={mock ? '中断している模試があります' : '本試験と同じ60問・3時間'}
        onPress={() => navigation.navigate('MockList')}
      />
    </>
  );
}
