import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Figures, Footer, ListBody, Note, Segments, Txt } from '../../../components';
import type { Day } from '../../../data/records';
import { usePractice } from '../../../hooks/usePractice';
import { useAppSelector, useToday } from '../../../store/hooks';
import { selectIsPlanStale, selectPlanRows, selectPlanToday } from '../../../store/selectors/plan';
import { selectUnanswered } from '../../../store/selectors/practice';
import { sumOf } from '../../../study/lists';
import { grouped } from '../../../wording/formats';
import { UnitLinks } from '../../textbook/components/UnitLinks';
import { LoadNote } from './LoadNote';
import { PlanDayRow } from './PlanDayRow';

const SIDES = ['ahead', 'past'] as const;
const SIDE_NAMES = { ahead: 'これから', past: 'これまで' };

export function PlanDays({ onReplan }: { onReplan: () => void }): ReactElement {
  const practice = usePractice();
  const today = useToday();
  const rows = useAppSelector(selectPlanRows);
  const current = useAppSelector(selectPlanToday);
  const remaining = useAppSelector(selectUnanswered).length;
  const isPlanStale = useAppSelector(selectIsPlanStale);
  const [side, setSide] = useState<(typeof SIDES)[number]>('ahead');
  const startPlanDay = (date: Day): void => practice.startQueue({ type: 'plan', date });

  const ahead = rows.filter(row => row.day.date >= today);
  const past = rows.filter(row => row.day.date < today).reverse();
  const unscheduledCount = remaining - sumOf(rows, row => row.left.length);
  const header = (
    <>
      <Figures
        items={[
          { label: '完了', value: `${rows.filter(row => row.status === 'done').length}日` },
          { label: '未達成', value: `${rows.filter(row => row.status === 'missed').length}日` },
          { label: '未解答', value: `${grouped(remaining)}問` },
        ]}
      />
      {isPlanStale && <Note text="試験日が変わりました。「組み直す」で、新しい試験日に合わせてください。" />}
      {past.some(row => row.left.length > 0) && (
        <Note text="未達成の日の問題は、「これまで」から解くか、「組み直す」で割り振り直せます。" />
      )}
      {unscheduledCount > 0 && (
        <Note
          text={`予定にない未解答の問題が${grouped(unscheduledCount)}問あります。「組み直す」で計画に加えられます。`}
        />
      )}
      <LoadNote perDay={Math.max(0, ...ahead.map(row => row.left.length))} />
      <UnitLinks title="今日の単元" unitIds={current?.day.entries.flatMap(entry => entry.unitIds) ?? []} />
      <View className="pb-1 pt-6">
        <Segments
          label="表示する期間"
          options={SIDES}
          nameOf={name => SIDE_NAMES[name]}
          value={side}
          onChange={setSide}
        />
      </View>
    </>
  );
  return (
    <>
      <ListBody
        data={side === 'ahead' ? ahead : past}
        keyExtractor={row => row.day.date}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Txt tone="muted" className="py-8 text-center">
            {side === 'ahead' ? 'これからの予定はありません。' : '過ぎた学習日はまだありません。'}
          </Txt>
        }
        renderItem={({ item }) => <PlanDayRow row={item} onStart={() => startPlanDay(item.day.date)} />}
      />
      <Footer>
        <View className="flex-row gap-2">
          <ActionButton grow={!current?.left.length} look="second" label="組み直す" onPress={onReplan} />
          {current && current.left.length > 0 && (
            <ActionButton grow label="今日の分を解く" onPress={() => startPlanDay(today)} />
          )}
        </View>
      </Footer>
    </>
  );
}
