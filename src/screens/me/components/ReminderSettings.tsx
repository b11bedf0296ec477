import type { ReactElement } from 'react';
import { ActionButton, Group, Note, SwitchRow } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { switchReminder, type ReminderSwitch } from '../../../store/actions/reminders';
import { useAppDispatch, useAppSelector, useRecord } from '../../../store/hooks';
import { TimeRow } from './TimeRow';

function ReminderRow({ name, title, detail }: { name: ReminderSwitch; title: string; detail: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const isOn = useRecord('settings')[name];
  const isDenied = useAppSelector(state => state.status.permission === 'denied');
  return (
    <>
      <SwitchRow title={title} detail={detail} value={isOn} onChange={value => dispatch(switchReminder(name, value))} />
      {isOn && isDenied && (
        <Note text="通知が許可されていないため、お知らせが届きません。端末の設定で通知を許可してください。">
          <ActionButton look="second" label="端末の設定を開く" onPress={reminders.openSettings} />
        </Note>
      )}
    </>
  );
}

export function ReminderSettings(): ReactElement {
  const { remindOn, reviewRemindOn } = useRecord('settings');
  return (
    <Group title="通知">
      <ReminderRow name="remindOn" title="毎日の学習" detail="決めた時刻にお知らせします" />
      {remindOn && <TimeRow title="学習の通知時刻" setting="remindTime" />}
      <ReminderRow name="reviewRemindOn" title="復習のお知らせ" detail="復習がある日に、問題数をお知らせします" />
      {reviewRemindOn && <TimeRow title="復習の通知時刻" setting="reviewRemindTime" />}
      <ReminderRow name="streakWarn" title="連続学習が途切れる前" detail="まだ学習していない日の20時ごろ" />
    </Group>
  );
}
