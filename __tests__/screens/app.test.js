import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { memoryServices } from '../../dev/standIns/memoryServices';
import { startPractice } from '../../src/store/actions/practice';
import { afterRestart, newLearner, offered } from '../support/phone';

jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function press(text) {
  await settle();
  await userEvent.press(screen.getByText(text));
  await settle();
}

afterEach(() => jest.restoreAllMocks());

test("on the phone's own components, a learner resumes, answers and reaches the summary", async () => {
  const app = newLearner();
  const question = offered.find(({ asks, statements }) => asks && !statements);
  app.dispatch(startPractice({ questionIds: [question.id] }));
  const hideSplash = jest.fn();
  render(<App services={{ ...memoryServices(app.phone), hideSplash }} />);
  for (const text of ['演習を再開する', question.options[question.answer], '解答する', '結果を見る']) await press(text);
  expect(screen.getByText('1問中1問正解')).toBeOnTheScreen();
  expect(afterRestart(app.phone).attempts[0]).toMatchObject({ questionId: question.id, correct: true });
  expect(hideSplash).toHaveBeenCalled();
});

test('an answer to a pre-rendered question is recorded for that question', async () => {
  const app = newLearner();
  const [firstQuestion, secondQuestion] = offered.filter(({ asks, statements }) => asks && !statements);
  app.dispatch(startPractice({ questionIds: [firstQuestion.id, secondQuestion.id] }));
  render(<App services={memoryServices(app.phone)} />);
  for (const text of ['演習を再開する', firstQuestion.options[0], '解答する']) await press(text);
  for (const text of ['次の問題へ', secondQuestion.options[2], '解答する']) await press(text);
  expect(afterRestart(app.phone).attempts[1]).toMatchObject({ questionId: secondQuestion.id, given: 2 });
});

test('a render error shows a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = memoryServices(newLearner().phone);
  const { get } = services.storage;
  services.storage.get = key => {
    if (key.includes('days')) throw new Error('Unexpected');
    return get(key);
  };
  render(<App services={services} />);
  expect(screen.getByText('画面を表示できませんでした')).toBeOnTheScreen();
  services.storage.get = get;
  await press('ホームに戻る');
  expect(screen.getByText('新しい問題を解く')).toBeOnTheScreen();
});

test('a store from a later release asks for an update', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone } = newLearner();
  phone.stored.set('store', '{"version":2,"generation":1}');
  render(<App services={memoryServices(phone)} />);
  await settle();
  expect(screen.getByText('アプリを更新してください')).toBeOnTheScreen();
});
