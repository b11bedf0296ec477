import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group, Txt } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { selectComingLoad } from '../../../store/selectors/review';
import { shortDate, weekdayName } from '../../../wording/formats';

const TALLEST = 56;

export function ComingLoad(): ReactElement | null {
  const load = useAppSelector(selectComingLoad);
  const most = Math.max(...load.map(({ count }) => count));
  if (most === 0) return null;
  return (
    <Group title="明日から7日間の予定">
      <View className="flex-row items-end gap-1">
        {load.map(({ day, count }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${shortDate(day)} ${count}問`}
            className="flex-1 items-center gap-1"
          >
            <Txt kind="small" tone={count ? 'ink' : 'muted'}>
              {count}
            </Txt>
            <View
              className={`w-5 rounded-t-tag ${count ? 'bg-edge' : 'bg-line'}`}
              style={{ height: Math.max(2, (TALLEST * count) / most) }}
            />
            <Txt kind="small" tone="muted">
              {weekdayName(day)}
            </Txt>
          </View>
        ))}
      </View>
    </Group>
  );
}
