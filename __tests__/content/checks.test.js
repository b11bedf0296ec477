import { findProblems } from '../../scripts/content/checks';
import { checkGiveaways } from '../../scripts/content/checks/giveaways';
import { checkMocks } from '../../scripts/content/checks/mocks';
import { compile } from '../../scripts/content/compile';
import { bank } from '../../src/data/bank';

const SENTENCES = [
  '申請が届けば審査を始める。',
  '理由は処分と同時に示す。',
  '聴聞は原則として非公開だ。',
  '届出は到達で効力を生ずる。',
  '指導に従うかは任意である。',
];

const pick = () => ({
  id: 'admin-x-001',
  shape: 'pick',
  topic: '甲',
  alsoUnits: [],
  difficulty: 1,
  stem: '妥当なものはどれか。',
  asks: true,
  answer: 1,
  options: SENTENCES.map((text, index) => ({
    text,
    isTrue: index === 1,
    standalone: index < 2,
    note: index === 1 ? '正しい。' : '誤り。',
  })),
  explanation: '民法95条1項と最判平成元年1月2日〔甲事件〕による。',
});

function sourceWith(edit = () => {}) {
  const unit = {
    id: 'admin-x',
    subject: 'admin',
    title: '題',
    topics: ['甲'],
    body: `民法95条。${'あ'.repeat(4000)}`,
    questions: [pick()],
    quick: [],
  };
  edit(unit.questions[0], unit);
  return { units: [unit], mocks: [], authorities: { laws: ['民法'], outside: [] } };
}

const KNOWN = { 民法95条: [{}], 民法95条1項: [{}], 民法96条: [{ stale: 'amended' }], 最判平成元年1月2日: [{}] };
const corpus = {
  citations: text => [{ found: KNOWN[text.replace(/〔.*/, '')] ?? [] }],
  leadingCases: [{ date: '最判平成元年1月2日', name: '甲事件' }],
};
const problemsIn = source => findProblems(source, compile(source), corpus);

test('sound content has no problems, and gives quick items, links and a citation index', () => {
  expect(problemsIn(sourceWith())).toEqual([]);
  expect(compile(sourceWith())).toMatchObject({
    questions: [{ format: 'single5', year: 2027, points: 4, asks: 'true', options: SENTENCES, standalone: [0, 1] }],
    quickItems: [
      { id: 'admin-x-001-0', isTrue: false },
      { id: 'admin-x-001-1', statement: SENTENCES[1], isTrue: true },
    ],
    units: [{ questionIds: ['admin-x-001'] }],
    citations: { 民法95条: { unitIds: ['admin-x'], questionIds: ['admin-x-001'] } },
  });
});

test("a mock's statements give no quick items", () => {
  expect(compile({ ...sourceWith(), mocks: [{ questionIds: ['admin-x-001'] }] }).quickItems).toEqual([]);
});

test.each([
  ['a key that contradicts its statements', question => (question.answer = 0), 'the options give [1]'],
  ['a stem that asks for the opposite', question => (question.stem = '妥当でないものはどれか。'), 'asks disagrees'],
  ['a note that contradicts its statement', question => (question.options[0].note = '正しい。'), 'exactly when'],
  ['an option named by number', question => (question.explanation = '選択肢2が正しい。'), 'by place'],
  ['a broken link', question => question.alsoUnits.push('civil-y'), 'no other unit'],
  ['a topic off the list', question => (question.topic = '乙'), 'topic must be'],
  [
    'a near-duplicate',
    (_, unit) =>
      unit.quick.push({ id: 'admin-x-q01', topic: '甲', text: `なお${SENTENCES[2]}`, isTrue: false, note: '誤り。' }),
    'nearly repeats',
  ],
  ['an article without its law', question => (question.explanation = '民法95条と372条。'), 'cite as'],
  ['a citation that does not resolve', question => (question.explanation = '民法9999条。'), 'does not resolve'],
  ['a stale article', question => (question.explanation = '民法96条。'), 'is stale'],
  ['a leading case without its name', question => (question.explanation = '最判平成元年1月2日。'), 'needs its name'],
  ['a link in a unit', (_, unit) => (unit.body += '\n[a](b)'), 'cannot draw'],
  ['a nested list in a unit', (_, unit) => (unit.body += '\n- a\n  - b'), 'cannot draw'],
  ['a ragged table', (_, unit) => (unit.body += '\n| a | b |\n| c |'), 'every row'],
])('%s is refused', (_name, edit, message) => {
  expect(problemsIn(sourceWith(edit))).toEqual([expect.stringContaining(message)]);
});

test('keys that favour one place are refused, once there are enough to tell', () => {
  expect(checkGiveaways([pick()])).toEqual([]);
  expect(checkGiveaways(Array.from({ length: 300 }, pick))).toContainEqual(
    expect.stringContaining('key is option 2: 100.0%'),
  );
});

test("a mock off the paper's layout, or sharing a question with another, is refused", () => {
  const [set] = bank.mockSets.all();
  const check = (...mockSets) => checkMocks({ mockSets, questions: bank.questions.all() });
  expect(check(set)).toEqual([]);
  expect(check({ ...set, questionIds: [...set.questionIds].reverse() })[0]).toContain('question 1');
  expect(check(set, set)).toHaveLength(60);
});
