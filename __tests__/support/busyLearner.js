import { givenFor } from '../../dev/sampleHistory';
import { bank } from '../../src/data/bank';
import { saveMemo, setMemoDraft } from '../../src/store/actions/memos';
import { editMockDraft, saveMockClock, startMock, submitMock, toggleMockFlag } from '../../src/store/actions/mock';
import { makePlan } from '../../src/store/actions/plan';
import { editDraft, startPractice } from '../../src/store/actions/practice';
import { changeSettings, toggleBookmark } from '../../src/store/actions/preferences';
import { buy } from '../../src/store/actions/premium';
import { answerQuick, nextQuick, startQuick } from '../../src/store/actions/quick';
import { newLearner, ofFormat } from './phone';

export function sitMock(app, set, isAnswered) {
  expect(app.dispatch(startMock(set))).toBe('started');
  bank.questions.pick(set.questionIds).forEach((question, index) => {
    if (isAnswered(question, index))
      app.dispatch(editMockDraft(question.id, { given: givenFor(question, index % 4 > 0) }));
  });
}

/** A learner three days in, with at least one record of every kind. */
export async function busyLearner() {
  const app = newLearner();
  const questions = [...ofFormat('single5').slice(0, 3), ofFormat('multiBlank')[0], ofFormat('written')[0]];
  await app.dispatch(buy('yearly'));
  app.dispatch(changeSettings({ theme: 'dark', count: 5, remindOn: true, remindTime: '07:30' }));
  for (const day of [0, 1, 2]) {
    app.wait(day && 86_400);
    questions.forEach((question, index) => app.answer(question, (day + index) % 3 > 0));
  }
  app.dispatch(toggleBookmark(questions[1].id));
  app.dispatch(
    saveMemo({ sourceType: 'question', sourceId: questions[0].id }, '𠮟る "引用" \\ **太字でない**\n二行目'),
  );
  app.dispatch(setMemoDraft({ sourceType: 'unit', sourceId: 'admin-procedure' }, '書きかけ'));
  sitMock(app, bank.mockSets.all()[0], (_, index) => [0, 1, 40, 43].includes(index));
  app.dispatch(submitMock());
  sitMock(app, bank.mockSets.all()[0], (_, index) => index < 3);
  app.dispatch(toggleMockFlag(app.records().mock.questionIds[1]));
  app.dispatch(saveMockClock(9876.5));
  app.dispatch(makePlan({ examDate: '2027-02-03', weekdays: [1, 5] }));
  app.dispatch(
    startQuick(
      bank.quickItems
        .all()
        .slice(0, 10)
        .map(item => item.id),
    ),
  );
  app.dispatch(answerQuick(true));
  app.dispatch(nextQuick());
  app.dispatch(startPractice({ questionIds: [ofFormat('written')[1].id] }));
  app.dispatch(editDraft({ given: 'Ｙ県を被告として' }));
  return app;
}
