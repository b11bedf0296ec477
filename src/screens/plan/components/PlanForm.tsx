import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { ActionButton, Body, Chips, Footer, Group, Note, Txt } from '../../../components';
import type { Day, Plan } from '../../../data/records';
import { makePlan } from '../../../store/actions/plan';
import { useAppDispatch, useAppSelector, useRecord, useToday } from '../../../store/hooks';
import { selectPlanStartDay } from '../../../store/selectors/plan';
import { selectUnanswered } from '../../../store/selectors/practice';
import { availableDays } from '../../../study/plan';
import { typedExamDate } from '../../../study/typedInput';
import { grouped } from '../../../wording/formats';
import { WEEKDAY_NAMES } from '../../../wording/labels';
import { ExamDateField, typedForm } from '../../me/components/ExamDateField';
import { LoadNote } from './LoadNote';

const WEEK = [1, 2, 3, 4, 5, 6, 0];

const createPlanSchema = (today: Day, startDay: Day): v.GenericSchema<{ examDate: string; weekdays: number[] }, Plan> =>
  v.pipe(
    v.object({
      examDate: v.pipe(
        typedExamDate(today),
        v.transform(day => day ?? ''),
        v.nonEmpty('試験日を入力してください。'),
        v.check(day => day !== today, '計画を立てるには、明日以降の試験日が必要です。'),
        v.check(day => day !== startDay, '今日の分は完了しており、試験日までに学習日が残っていません。'),
      ),
      weekdays: v.pipe(v.array(v.number()), v.minLength(1, '学習する曜日を1つ以上選んでください。')),
    }),
    v.forward(
      v.check(
        plan => plan.examDate <= startDay || availableDays(plan, startDay).length > 0,
        '選んだ曜日は、試験日までにもうありません。曜日を増やしてください。',
      ),
      ['weekdays'],
    ),
  );

export function PlanForm({ action, onMade }: { action: string; onMade: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { examDate } = useRecord('settings');
  const held = useRecord('plan');
  const remaining = useAppSelector(selectUnanswered).length;
  const isPast = examDate !== null && examDate < today;
  const startDay = useAppSelector(selectPlanStartDay);
  const schema = createPlanSchema(today, startDay);
  const { control, handleSubmit, watch } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { examDate: isPast ? '' : typedForm(examDate), weekdays: held?.weekdays ?? WEEK },
  });
  const weekdays = useController({ control, name: 'weekdays' });
  const preview = v.safeParse(schema, watch(), { abortPipeEarly: true });
  const days = preview.success ? availableDays(preview.output, startDay).length : 0;
  const perDay = days && Math.ceil(remaining / days);

  return (
    <>
      <Body>
        <Txt
          tone="muted"
          className="py-4"
        >{`未解答の${grouped(remaining)}問を、試験の前日までに割り振ります。苦手な2科目は早めに回します。`}</Txt>
        {isPast && <Note text="設定していた試験日を過ぎました。次の試験日を入力してください。" />}
        <ExamDateField control={control} name="examDate" label="試験日" />
        <Group title="学習する曜日">
          <Chips
            label="学習する曜日"
            options={WEEK}
            nameOf={day => WEEKDAY_NAMES[day]}
            value={weekdays.field.value}
            onChange={weekdays.field.onChange}
            withAll={false}
          />
          {weekdays.fieldState.error?.message ? <Note isError text={weekdays.fieldState.error.message} /> : null}
        </Group>
        {days > 0 && (
          <Group title="この条件では">
            <Txt>{`学習日は${days}日、1日あたり最大${grouped(perDay)}問です。`}</Txt>
            <LoadNote perDay={perDay} />
          </Group>
        )}
      </Body>
      <Footer>
        <ActionButton label={action} onPress={handleSubmit(plan => dispatch(makePlan(plan)) && onMade())} />
      </Footer>
    </>
  );
}
