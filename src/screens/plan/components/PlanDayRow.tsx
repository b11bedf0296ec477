import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Row, Txt, type BadgeTone } from '../../../components';
import { bank } from '../../../data/bank';
import type { PlanRow } from '../../../store/selectors/plan';
import type { PlanStatus } from '../../../study/plan';
import { shortDate } from '../../../wording/formats';
import { SUBJECT_NAMES } from '../../../wording/labels';

const BADGES: Partial<Record<PlanStatus, { label: string; tone: BadgeTone }>> = {
  done: { label: '○ 完了', tone: 'right' },
  missed: { label: '× 未達成', tone: 'wrong' },
  today: { label: '今日', tone: 'accent' },
};

/** A day's targets. While work is left, tapping it starts that work, be it missed or still ahead. */
export function PlanDayRow({
  row: { day, left, status },
  onStart,
}: {
  row: PlanRow;
  onStart: () => void;
}): ReactElement {
  const badge = BADGES[status];
  return (
    <Row onPress={left.length ? onStart : undefined}>
      <View className="flex-row flex-wrap items-center gap-2 pb-1">
        <Txt bold>{shortDate(day.date)}</Txt>
        {badge && <Badge {...badge} />}
        {badge && left.length > 0 && <Txt kind="small" tone="muted">{`残り${left.length}問`}</Txt>}
      </View>
      {day.entries.map(({ subject, questionIds, unitIds }) => (
        <Txt key={subject} kind="small">
          {`${SUBJECT_NAMES[subject]} ${questionIds.length}問　`}
          <Txt kind="small" tone="muted">
            {bank.units
              .pick(unitIds)
              .map(unit => unit.title)
              .join('、')}
          </Txt>
        </Txt>
      ))}
    </Row>
  );
}
