import { scoreMock } from '../../src/study/mockScore';

const paper = (law, basic) => [
  { subject: 'basic', points: 8, outOf: 8 },
  { subject: 'admin', points: law - 8, outOf: 236 },
  { subject: 'general', points: basic, outOf: 56 },
];

test.each([
  ['total at its line', 156, 24, [true, true, true], true],
  ['total just below', 154, 24, [false, true, true], false],
  ['basic knowledge just below', 200, 20, [true, true, false], false],
  ['law at its line', 122, 56, [false, true, true], false],
  ['law just below', 120, 56, [false, false, true], false],
  ['the least law that can pass', 124, 56, [true, true, true], true],
])('%s: law %i and basic knowledge %i', (_, law, basic, lines, passed) => {
  const score = scoreMock(paper(law, basic));
  expect([score.total.passed, score.law.passed, score.basic.passed]).toEqual(lines);
  expect(score).toMatchObject({ passed, total: { points: law + basic, outOf: 300 }, law: { outOf: 244 } });
});

test('an ungraded written answer scores nothing yet, and is listed', () => {
  const waiting = { subject: 'civil', points: null, outOf: 20 };
  expect(scoreMock([waiting])).toMatchObject({ total: { points: 0 }, ungraded: [waiting] });
});
