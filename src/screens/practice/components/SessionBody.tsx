import { memo, useCallback, type ReactElement } from 'react';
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
  // A stable `onEdit` lets a pre-rendered QuestionView skip its render when it becomes visible.
  const onEdit = useCallback((edit: Draft): void => dispatch(editDraft(edit)), [dispatch]);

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
  const questionCount = open.questionIds.length;
  const notice = open.cutShort && open.index === 0 && (
    <Note text={`今日の無料分が残り${questionCount}問のため、今回は${questionCount}問を出題します。`} />
  );
  return <QuestionView question={question} draft={draft} seed={seed} onEdit={onEdit} notice={notice} />;
});
