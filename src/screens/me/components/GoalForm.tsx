import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { ActionButton, Body, Footer, FormField } from '../../../components';
import { TARGET_MINUTES } from '../../../data/records';
import { changeSettings } from '../../../store/actions/preferences';
import { useAppDispatch, useRecord, useToday } from '../../../store/hooks';
import { typedExamDate, typedTargetMinutes } from '../../../study/typedInput';
import { ExamDateField, typedForm } from './ExamDateField';

interface Props {
  above?: ReactNode;
  below?: ReactNode;
  action: string;
  onSaved?: () => void;
}

/** The exam date and the daily target, as onboarding asks for them and settings change them. */
export function GoalForm({ above, below, action, onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { examDate, dailyTargetMin } = useRecord('settings');
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(v.object({ examDate: typedExamDate(today), dailyTargetMin: typedTargetMinutes })),
    defaultValues: { examDate: typedForm(examDate), dailyTargetMin: String(dailyTargetMin) },
  });
  const save = handleSubmit(goal => {
    if (dispatch(changeSettings({ ...goal, onboarded: true }))) onSaved?.();
  });
  return (
    <>
      <Body>
        {above}
        <View className="gap-6 py-4">
          <ExamDateField control={control} name="examDate" label="試験日（任意）" />
          <FormField
            control={control}
            name="dailyTargetMin"
            label="1日の目標（分）"
            hint={`${TARGET_MINUTES.least}〜${TARGET_MINUTES.most}分。あとから変えられます。`}
            inputMode="numeric"
          />
        </View>
        {below}
      </Body>
      <Footer>
        <ActionButton label={action} onPress={save} />
      </Footer>
    </>
  );
}
