import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chips, DATE_TIME_KEYBOARD_TYPE, Field } from '../../../components';
import type { Day } from '../../../data/records';
import { useToday } from '../../../store/hooks';
import { nextExamDay, partsOf } from '../../../study/days';
import { longDate } from '../../../wording/formats';

export const typedForm = (day: Day | null): string => (day ? partsOf(day).join('/') : '');

interface Props<Typed extends FieldValues, Read> {
  control: Control<Typed, unknown, Read>;
  name: FieldPath<Typed>;
  label: string;
}

/** A date that can be typed, or set to the next exam in one tap. */
export function ExamDateField<Typed extends FieldValues, Read>({
  control,
  name,
  label,
}: Props<Typed, Read>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [fillings, setFillings] = useState(0);
  const next = nextExamDay(useToday());
  const fill = ([text = '']: string[]): void => {
    field.onChange(text);
    setFillings(fillings + 1);
  };
  return (
    <View className="gap-2">
      <Field
        key={fillings}
        ref={field.ref}
        label={label}
        placeholder="年/月/日（数字8桁も可）"
        hint="本試験は例年、11月の第2日曜日です。"
        keyboardType={DATE_TIME_KEYBOARD_TYPE}
        defaultValue={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <Chips
        label="試験日の候補"
        options={[typedForm(next)]}
        nameOf={() => `次回 ${longDate(next)}`}
        value={field.value === typedForm(next) ? [field.value] : []}
        onChange={fill}
        withAll={false}
      />
    </View>
  );
}
