import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { Body, EmptyState, Note } from '../../../components';
import type { Draft } from '../../../data/records';
import { editDraft } from '../../../store/actions/practice';
import { useAppDispatch } from '../../../store/hooks';
import type { PracticeStep } from '../../../store/selectors/sessions';
import { ExplanationView } from '../../explanation/components/ExplanationView';
import { QuestionView } from '../../question/QuestionView';
import { SelfGrading } from '../../question/SelfGrading';

/** The question, its self-grading or its explanation. */
export const SessionBody = memo(({ step, isLocked }: { step: PracticeStep; isLocked: boolean }): ReactElement => {
  const { open, question, attempt } = step;
  const dispatch = useAppDispatch();
  const onEdit = useCallback((edit: Draft): void => dispatch(editDraft(edit)), [dispatch]);
  const shortened = open.cutShort && open.index === 0 ? open.questionIds.length : 0;
  const notice = useMemo(
    () => shortened > 0 && <Note text={`今日の無料分が残り${shortened}問のため、今回は${shortened}問を出題します。`} />,
    [shortened],
  );

  const { draft, seed } = open;
  if (attempt) return <ExplanationView question={question} attempt={attempt} isFresh />;
  if (isLocked) {
    return (
      <Body>
        <EmptyState
          glyph="check"
          title="今日の無料分を解き終えました"
          text="この演習の続きは、明日ホームから再開できます。"
        />
      </Body>
    );
  }
  if (question.format === 'written' && draft.grade) {
    return <SelfGrading question={question} given={draft.given} grade={draft.grade} onEdit={onEdit} />;
  }
  return <QuestionView question={question} draft={draft} seed={seed} onEdit={onEdit} notice={notice} />;
});
