import { useState, type ReactElement } from 'react';
import { Body, EmptyState, GlyphButton, Page, TopBar } from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectPlan } from '../../store/selectors/plan';
import { selectUnanswered } from '../../store/selectors/practice';
import { PlanDays } from './components/PlanDays';
import { PlanForm } from './components/PlanForm';

export function PlanScreen(): ReactElement {
  const openTab = useOpenTab();
  const plan = useAppSelector(selectPlan);
  const isAllAnswered = useAppSelector(selectUnanswered).length === 0;
  const [isReplanning, setReplanning] = useState(false);

  const content = (): ReactElement => {
    if (isAllAnswered) {
      return (
        <Body>
          <EmptyState
            glyph="check"
            title="すべての問題を解き終えました"
            text="割り振る問題は残っていません。試験日までは、復習と間違いノートで仕上げましょう。"
            action={{ label: '復習を開く', onPress: () => openTab('Review') }}
          />
        </Body>
      );
    }
    return !plan || isReplanning ? (
      <PlanForm action={plan ? '計画を組み直す' : '計画を作る'} onMade={() => setReplanning(false)} />
    ) : (
      <PlanDays onReplan={() => setReplanning(true)} />
    );
  };
  return (
    <Page>
      <TopBar
        title="学習計画"
        lead={
          isReplanning ? (
            <GlyphButton glyph="close" label="組み直しをやめる" onPress={() => setReplanning(false)} />
          ) : undefined
        }
      />
      {content()}
    </Page>
  );
}
