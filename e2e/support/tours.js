/** Walks through every screen, sheet and empty state. `stop` is called at each with its name. */
const { mockSets, questions } = require('./learner');

const inMocks = new Set(mockSets.flatMap(mock => mock.questionIds));
const sizeOf = ({ stem, options, statements = [] }) =>
  [stem, ...options, ...statements.map(({ text }) => text)].join('').length;
const longest = isOfShape =>
  questions
    .filter(question => !inMocks.has(question.id) && isOfShape(question))
    .sort((a, b) => sizeOf(b) - sizeOf(a))[0];

async function visit(learner, stop, name, button) {
  await learner.tap(button);
  await stop(name);
  await learner.tap('戻る');
}

const TOURS = {
  'a new learner': {
    scenario: 'fresh',
    async walk(learner, stop) {
      await stop('onboarding');
      await learner.type('試験日（任意）', '11/14');
      await learner.type('1日の目標（分）', '5');
      await learner.tap('学習を始める');
      await stop('onboarding-errors');
      await learner.type('試験日（任意）', '');
      await learner.type('1日の目標（分）', '30');
      await learner.tap('学習を始める');
      await stop('home-empty');
      await visit(learner, stop, 'paywall', /^模擬試験/);
      await learner.tab('復習');
      await stop('review-empty');
      await learner.tap('間違いノート', 'radio');
      await stop('mistakes-empty');
      await learner.tab('マイページ');
      await visit(learner, stop, 'analysis-empty', '学習分析');
      await visit(learner, stop, 'memos-empty', 'メモ帳');
      await visit(learner, stop, 'bookmarks-empty', 'ブックマーク');
      await visit(learner, stop, 'goal', /^試験日/);
      await visit(learner, stop, 'about-content', '教材について');
      await visit(learner, stop, 'terms', '利用規約');
      await visit(learner, stop, 'privacy', 'プライバシーポリシー');
      await visit(learner, stop, 'licences', 'オープンソースライセンス');
      await learner.setPhone({ notificationsDenied: true });
      await learner.tap(/^毎日の学習/, 'switch');
      await stop('reminders');
      await learner.tap(/^学習の通知時刻/);
      await stop('reminder-time');
      await learner.tap('保存');
      await learner.tap(/^バックアップと復元/);
      await learner.pickFile('ファイルから復元', { name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('a') });
      await stop('backup');
      await learner.overwrite('totals', '{');
      await stop('recovery');
    },
  },

  'each shape of question at its longest': {
    scenario: 'premium',
    async walk(learner, stop) {
      const shapes = {
        pick: longest(question => question.asks && !question.statements),
        pair: longest(question => question.statements),
        fill: longest(question => question.options[0]?.startsWith('ア：')),
        blanks: longest(question => question.format === 'multiBlank'),
        written: longest(question => question.format === 'written'),
      };
      await learner.meet(...Object.values(shapes));
      for (const [shape, question] of Object.entries(shapes)) {
        await stop(`${shape}-question`);
        if (shape === 'pair') await learner.tap('アに○を付ける', 'checkbox');
        if (question.format === 'single5') await learner.tap('選択肢3を消す', 'checkbox');
        await learner.fillIn(question, shape === 'pair');
        await stop(`${shape}-answered`);
        await learner.tap('解答する');
        if (shape === 'written') {
          await learner.text(question.rubric[0].element).click();
          await stop('written-grading');
          await learner.tap('採点を確定する');
        }
        await stop(`${shape}-explanation`);
        if (shape === 'written') {
          await learner.text('最近の解答').scrollIntoViewIfNeeded();
          await stop('explanation-end');
          await learner.page.getByRole('link').first().click();
          await stop('citation');
          await learner.tap('戻る');
          await learner.tap('演習をやめる');
          await stop('leave-session');
          await learner.tap('演習を続ける');
        }
        await learner.tap(/^(次の問題へ|結果を見る)$/);
      }
      await stop('summary');
    },
  },

  'three weeks in': {
    scenario: 'studying',
    async walk(learner, stop) {
      await stop('home');
      await learner.tap(/^一問一答/);
      await stop('quick');
      await learner.tap(/^科目を選ぶ/);
      await stop('quick-subjects');
      await learner.tap('この科目で始める');
      for (let index = 0; index < 10; index += 1) {
        await learner.judge(index > 1);
        if (index === 0) await stop('quick-verdict');
        await learner.tap(/^(次へ|結果を見る)$/);
      }
      await stop('quick-result');
      await learner.tap('完了');
      await learner.tab('演習');
      await stop('setup');
      await learner.tap(/^テーマ/);
      await stop('setup-topics');
      await learner.tap('決定');
      await learner.tap(/^年度/);
      await stop('setup-years');
      await learner.tap('決定');
      await learner.tab('復習');
      await stop('review');
      await learner.tap('間違いノート', 'radio');
      await stop('mistakes');
      await learner.tab('テキスト');
      await stop('textbook');
      await visit(learner, stop, 'unit-start', /^基礎法学/);
      await learner.type('テキストを検索', '聴聞');
      await stop('search');
      await learner.tap(/^行政手続法/);
      await stop('unit');
      await learner.tap(/^次の節/);
      await learner.text('前の節へ').scrollIntoViewIfNeeded();
      await stop('section-end');
      await learner.tap('目次');
      await stop('outline');
      await learner.tap('閉じる');
      await learner.tap('戻る');
      await learner.type('テキストを検索', '参議院の期限');
      await visit(learner, stop, 'table', /^統治/);
      await learner.tab('マイページ');
      await stop('me');
      await visit(learner, stop, 'analysis', '学習分析');
      await visit(learner, stop, 'bookmarks', 'ブックマーク');
      await learner.tap('メモ帳');
      await stop('memos');
      await visit(learner, stop, 'memo-editor', /^問題：/);
      await learner.tap('戻る');
      await learner.tap('学習計画');
      await stop('plan-form');
      await learner.tap('計画を作る');
      await stop('plan');
    },
  },

  'no quota left and no unanswered questions': {
    scenario: 'studying',
    async walk(learner, stop) {
      await learner.practise('5肢択一');
      await learner.answer(true);
      await learner.overwrite('quota', JSON.stringify([{ date: '2027-03-01', used: 20 }]));
      await learner.tap(/演習を再開する/);
      await learner.tap('次の問題へ');
      await learner.sees('今日の無料分を解き終えました');
      await stop('session-locked');

      const [card] = await learner.rows('cards');
      await learner.overwrite('cards/0', JSON.stringify(questions.map(({ id }) => ({ ...card, questionId: id }))));
      await learner.overwrite('manifest/cards', JSON.stringify(['0']));
      await learner.tap(/^学習計画/);
      await learner.sees('すべての問題を解き終えました');
      await stop('plan-all-answered');
    },
  },

  'a mock': {
    scenario: 'premium',
    async walk(learner, stop) {
      const paper = await learner.startMock();
      await learner.fillIn(paper[0], false);
      await learner.tap('あとで見直す', 'checkbox');
      await stop('mock');
      await learner.tap('中断する');
      await stop('mock-paused');
      await learner.tap('再開する');
      const written = paper.findIndex(question => question.format === 'written');
      await learner.goToMockQuestion(written + 1);
      await learner.fillIn(paper[written], true);
      await learner.tap('一覧・終了');
      await stop('mock-navigator');
      await learner.tap('試験を終了する');
      await stop('mock-confirm');
      await learner.tap('提出して採点する');
      await stop('mock-provisional');
      await learner.tap('記述式を自己採点する');
      await stop('mock-grading');
      await learner.tap('採点を確定する');
      await stop('zero-points');
      await learner.tap('0点で確定する');
      await stop('mock-result');
      await learner.tap('戻る');
      await stop('mock-list');
    },
  },
};

module.exports = { TOURS };
