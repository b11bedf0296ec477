import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { ActionButton, DATE_TIME_KEYBOARD_TYPE, FormField, Row, Sheet } from '../../../components';
import { useSetting } from '../../../hooks/useSetting';
import { typedTime } from '../../../study/typedInput';
import { clockTime } from '../../../wording/formats';

const resolver = valibotResolver(v.object({ time: typedTime }));

interface Props {
  title: string;
  setting: 'remindTime' | 'reviewRemindTime';
}

function TimeSheet({ title, setting, onClose }: Props & { onClose: () => void }): ReactElement {
  const { value, onChange } = useSetting(setting);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { time: clockTime(value) } });
  const save = handleSubmit(({ time }) => {
    onClose();
    onChange(time);
  });
  return (
    <Sheet title={title} onClose={onClose} actions={<ActionButton label="保存" onPress={save} />}>
      <FormField
        control={control}
        name="time"
        label="時刻（24時間制）"
        hint="例：7:30、21:00（730、2100も可）"
        keyboardType={DATE_TIME_KEYBOARD_TYPE}
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}

export function TimeRow(props: Props): ReactElement {
  const { value } = useSetting(props.setting);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Row title={props.title} value={`${clockTime(value)}ごろ`} onPress={() => setEditing(true)} />
      {isEditing && <TimeSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
