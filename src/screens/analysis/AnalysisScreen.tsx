import type { ReactElement } from 'react';
import { ActionButton, Body, EmptyState, Figures, Footer, Group, Page, TopBar, Txt } from '../../components';
import { usePractice } from '../../hooks/usePractice';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectAnalysis, selectStreak, selectWeakest } from '../../store/selectors/progress';
import { ANSWERS_TO_RANK } from '../../study/accuracy';
import { sumOf } from '../../study/lists';
import { grouped, hoursAndMinutes } from '../../wording/formats';
import { SUBJECT_NAMES } from '../../wording/labels';
import { AccuracyBars } from './components/AccuracyBars';
import { MinutesChart } from './components/MinutesChart';

export function AnalysisScreen(): ReactElement {
  const practice = usePractice();
  const { accuracy, daily, weekly } = useAppSelector(selectAnalysis);
  const streak = useAppSelector(selectStreak);
  const weakest = useAppSelector(selectWeakest).at(0);
  const target = useRecord('settings').dailyTargetMin;
  const answered = sumOf(accuracy, row => row.answered);
  const isEmpty = answered + streak + sumOf(weekly, week => week.minutes) === 0;
  return (
    <Page>
      <TopBar title="学習分析" />
      <Body>
        {isEmpty ? (
          <EmptyState
            glyph="chart"
            title="まだ記録がありません"
            text={'問題を解くと、科目別の正答率と\n学習時間がここに出ます。'}
            action={{ label: '問題を解く', onPress: () => practice.drawFresh() }}
          />
        ) : (
          <>
            <Figures
              items={[
                { label: '連続学習', value: `${streak}日`, tone: streak ? 'cosmos' : 'ink' },
                { label: '今週', value: hoursAndMinutes(weekly.at(-1)?.minutes ?? 0) },
                { label: '解答済み', value: `${grouped(answered)}問` },
              ]}
            />
            <Group title="科目別の正答率">
              <AccuracyBars rows={accuracy} weakest={weakest} />
              <Txt
                kind="small"
                tone="muted"
                className="pt-2"
              >{`初めて解いたときの正誤で集計します。苦手は、${ANSWERS_TO_RANK}問以上解いた科目から選びます。`}</Txt>
            </Group>
            <Group title="日別の学習時間（分・点線は目標）">
              <MinutesChart label="日別の学習時間" periods={daily} target={target} />
            </Group>
            <Group title="週別の学習時間（分・月曜始まり）">
              <MinutesChart label="週別の学習時間" periods={weekly} target={target * 7} />
            </Group>
          </>
        )}
      </Body>
      {weakest && (
        <Footer>
          <ActionButton label={`苦手な${SUBJECT_NAMES[weakest]}を解く`} onPress={() => practice.drawFresh(weakest)} />
        </Footer>
      )}
    </Page>
  );
}
