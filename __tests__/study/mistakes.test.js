import fc from 'fast-check';
import { noteAnswer, orderMistakes } from '../../src/study/mistakes';

test('an entry counts every wrong answer, and is cleared exactly when the last two were correct', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), answers => {
      const entry = answers.reduce(
        (held, correct, answeredAt) => noteAnswer(held, { questionId: 'q', correct, answeredAt }),
        undefined,
      );
      const count = answers.filter(correct => !correct).length;
      const expected = { count, lastWrongAt: answers.lastIndexOf(false), cleared: answers.slice(-2).every(Boolean) };
      expect(entry).toEqual(count ? expect.objectContaining(expected) : undefined);
    }),
  );
});

test('the notebook is ordered by most recent, or by most missed and then most recent', () => {
  const entries = [
    { count: 3, lastWrongAt: 1 },
    { count: 1, lastWrongAt: 9 },
    { count: 3, lastWrongAt: 5 },
  ];
  expect(orderMistakes(entries, 'recent').map(entry => entry.lastWrongAt)).toEqual([9, 5, 1]);
  expect(orderMistakes(entries, 'frequent').map(entry => entry.lastWrongAt)).toEqual([5, 1, 9]);
});
