import fc from 'fast-check';
import { weakestSubjects } from '../../src/study/accuracy';
import {
  excessLength,
  fillBlank,
  grade,
  isAnswered,
  isOptionTrue,
  tickElement,
  UNGRADED,
} from '../../src/study/grading';
import { optionOrder } from '../../src/study/shuffle';

const single = { id: 'admin-procedure-001', format: 'single5', points: 4, answer: 0, options: [...'abcde'] };
const blanks = { format: 'multiBlank', points: 8, answer: [3, 0, 19, 7] };
const written = {
  format: 'written',
  points: 20,
  answer: '取消訴訟を提起する',
  keywords: ['取消訴訟'],
  rubric: [{ points: 6 }, { points: 14 }],
};

test('a single choice scores four points or none', () => {
  expect([grade(single, 0), grade(single, 1)]).toEqual([
    { points: 4, correct: true },
    { points: 0, correct: false },
  ]);
});

test('each blank scores two points, and only all four are correct', () => {
  expect(grade(blanks, [3, 0, 19, 7])).toEqual({ points: 8, correct: true });
  expect(grade(blanks, [3, 0, 19, null])).toEqual({ points: 6, correct: false });
  expect(grade(blanks, [0, 3, 7, 19])).toEqual({ points: 0, correct: false });
});

test('a written answer is correct from 14 points, and its words never score by themselves', () => {
  expect([12, 14].map(score => grade(written, '', score).correct)).toEqual([false, true]);
  expect(grade(written, written.answer)).toEqual({ points: 0, correct: false });
});

test('ticking rubric elements sets the score to their sum', () => {
  const both = tickElement(written, tickElement(written, UNGRADED, 1), 0);
  expect([both.score, tickElement(written, both, 1).score]).toEqual([20, 6]);
});

test('the 45 limit counts code points, and not line breaks, outer spaces or separate voicing marks', () => {
  expect(excessLength('𠮟'.repeat(45))).toBe(0);
  expect(excessLength(`　${'か\u3099'.repeat(40)}\r\nあいうえお \n`)).toBe(0);
  expect(excessLength('あ'.repeat(47))).toBe(2);
});

test('the first option and the first term count as answers, and spaces do not', () => {
  expect([0, [0, null, null, null], [null, null, null, null], '　', undefined].map(isAnswered)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('a term chosen for a second blank leaves the first, and one chosen again is taken back', () => {
  expect(fillBlank([5, null, null, null], 2, 5)).toEqual([null, null, 5, null]);
  expect(fillBlank([5, 6, null, null], 0, 5)).toEqual([null, 6, null, null]);
});

test('where the false option is asked for, the key is the only ×', () => {
  expect([0, 1].map(option => isOptionTrue({ ...single, asks: 'false' }, option))).toEqual([false, true]);
  expect([0, 1].map(option => isOptionTrue(single, option))).toEqual([true, false]);
});

test('a shuffle shows every option once, and a fixed order is never shuffled', () => {
  fc.assert(
    fc.property(fc.nat(1e9), seed => {
      expect(optionOrder(single, seed).sort()).toEqual([0, 1, 2, 3, 4]);
      expect(optionOrder({ ...single, fixedOrder: true }, seed)).toEqual([0, 1, 2, 3, 4]);
    }),
  );
});

test('a shuffle puts the key in each place about as often', () => {
  const places = Array.from({ length: 5000 }, (_, seed) => optionOrder(single, seed).indexOf(0));
  for (const place of [0, 1, 2, 3, 4])
    expect(places.filter(other => other === place).length / 5000).toBeCloseTo(0.2, 1);
});

test('a stored seed gives the order that it gave when it was stored', () => {
  expect(optionOrder(single, 123456).join()).toBe('1,4,3,2,0');
});

test('a subject is ranked only from its tenth first attempt, and a perfect one is not weak', () => {
  const tallies = {
    basic: { answered: 9, correct: 0 },
    admin: { answered: 10, correct: 8 },
    general: { answered: 10, correct: 10 },
    civil: { answered: 20, correct: 9 },
  };
  expect(weakestSubjects(tallies)).toEqual(['civil', 'admin']);
});
