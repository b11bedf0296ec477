import { useState, type ReactElement } from 'react';
import { ActionButton, Footer, Page, TopBar } from '../../components';
import { bank } from '../../data/bank';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { gradeMockWritten } from '../../store/actions/mock';
import { useAppDispatch, useRecord } from '../../store/hooks';
import { UNGRADED } from '../../study/grading';
import { scoreMock } from '../../study/mockScore';
import { SelfGrading } from '../question/SelfGrading';
import { useConfirmGrade } from '../question/useConfirmGrade';

/** Takes a mock's ungraded written answers one after another. */
export function MockGradingScreen({ navigation, route }: StackProps<'MockGrading'>): ReactElement {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const items = useRecord('mockResults').find(sessionId)?.items ?? [];
  const [{ grade }, setDraft] = useState({ grade: UNGRADED });
  const confirmGrade = useConfirmGrade();
  useStudyTime('reading');

  const [item, ...rest] = scoreMock(items).ungraded.filter(({ questionId }) => bank.questions.find(questionId));
  const question = item && bank.questions.find(item.questionId);
  if (question?.format !== 'written')
    return (
      <Page>
        <TopBar title="自己採点" />
      </Page>
    );

  const confirm = (): void => {
    if (!dispatch(gradeMockWritten(sessionId, question, grade))) return;
    setDraft({ grade: UNGRADED });
    if (rest.length === 0) navigation.goBack();
  };
  return (
    <Page>
      <TopBar title={`問${items.indexOf(item) + 1}の自己採点`} />
      <SelfGrading key={question.id} question={question} given={item.given} grade={grade} onEdit={setDraft} />
      <Footer>
        <ActionButton label="採点を確定する" onPress={() => confirmGrade({ given: item.given, grade }, confirm)} />
      </Footer>
    </Page>
  );
}
