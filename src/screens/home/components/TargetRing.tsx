import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Txt } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { selectStudyToday } from '../../../store/selectors/progress';
import { wholeMinutes } from '../../../study/studyTime';
import { useLook } from '../../../theme/Look';

const SIZE = 104;

export function TargetRing(): ReactElement {
  const { palette } = useLook();
  const { fontScale } = useWindowDimensions();
  const minutes = useAppSelector(state => wholeMinutes(selectStudyToday(state)?.seconds));
  const target = useAppSelector(state => state.records.settings.dailyTargetMin);
  return (
    <View accessible role="img" aria-label={`今日の学習 ${minutes}分、目標 ${target}分`}>
      <CircularProgress
        size={SIZE * Math.max(1, fontScale)}
        width={6}
        rotation={0}
        lineCap="round"
        fill={(100 * minutes) / target}
        tintColor={minutes >= target ? palette.right : palette.accent}
        backgroundColor={palette.line}
      >
        {() => (
          <View className="items-center">
            <Txt kind="tiny" tone="muted">
              {minutes >= target ? '達成' : '今日'}
            </Txt>
            <Txt kind="heading">{`${minutes}分`}</Txt>
            <Txt kind="tiny" tone="muted">{`/ ${target}分`}</Txt>
          </View>
        )}
      </CircularProgress>
    </View>
  );
}
