import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Tappable, Txt } from '../../../components';
import { useRecord, useToday } from '../../../store/hooks';
import { daysBetween } from '../../../study/days';
import { longDate } from '../../../wording/formats';

export function ExamCountdown(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { examDate } = useRecord('settings');
  const left = examDate ? daysBetween(today, examDate) : -1;
  return (
    <Tappable className="grow justify-center" onPress={() => navigation.navigate('Goal')}>
      {examDate && left >= 0 ? (
        <>
          <Txt tone="muted">{left ? '本試験まで' : '本試験は'}</Txt>
          <Txt kind="figure">{left ? `あと${left}日` : '今日です'}</Txt>
          <Txt kind="small" tone="muted">
            {longDate(examDate)}
          </Txt>
        </>
      ) : (
        <>
          <Txt tone="muted">{examDate ? '試験日を過ぎました' : '試験日は未設定です'}</Txt>
          <Txt kind="heading" className="underline">
            {examDate ? '次の試験日を設定' : '試験日を設定する'}
          </Txt>
        </>
      )}
    </Tappable>
  );
}
