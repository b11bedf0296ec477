const { expect } = require('@playwright/test');
const mockSets = require('../../assets/content/mockSets.json');
const questions = require('../../assets/content/questions.json');
const quickItems = require('../../assets/content/quickItems.json');

const KANA = ['ア', 'イ', 'ウ', 'エ'];
const questionById = id => questions.find(question => question.id === id);
const squeezed = text => text.replace(/[\s：]/g, '');

/** Uses the app as a learner would. It looks into storage only to learn which question is showing. */
class Learner {
  constructor(page) {
    this.page = page;
  }

  /** Screens under the top one stay in the page, hidden from view or from assistive technology. */
  shown(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  text(text) {
    return this.shown(this.page.getByText(text, { exact: typeof text === 'string' })).first();
  }

  part(testId) {
    return this.shown(this.page.getByTestId(testId));
  }

  control(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === 'string' });
  }

  tap(name, role = 'button') {
    return this.control(role, name).first().click();
  }

  tab(name) {
    return this.tap(name, 'tab');
  }

  type(label, text) {
    return this.shown(this.page.getByLabel(label, { exact: true })).fill(text);
  }

  sees(text) {
    return expect(this.text(text)).toBeVisible();
  }

  async open(scenario) {
    await this.page.goto(`/?scenario=${scenario}`);
    await this.sees(scenario === 'fresh' ? 'アキザクラへようこそ' : 'アキザクラ');
  }

  async onboard() {
    await this.open('fresh');
    await this.tap(/^次回/, 'checkbox');
    await this.tap('学習を始める');
    await this.sees('本試験まで');
  }

  /** As after a kill. */
  async restart() {
    await this.page.context().setOffline(false);
    await this.page.reload();
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  setPhone(conditions) {
    return this.page.evaluate(entries => {
      for (const [name, value] of entries) localStorage.setItem(`dev/${name}`, JSON.stringify(value));
    }, Object.entries(conditions));
  }

  setForeground(isInFront) {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isInFront ? 'visible' : 'hidden',
    );
  }

  async goToDay(daysAhead) {
    await this.setForeground(false);
    await this.setPhone({ daysAhead });
    await this.restart();
  }

  /** Every stored value, by its key without the generation. */
  stored() {
    return this.page.evaluate(() =>
      Object.fromEntries(
        Object.entries(localStorage)
          .filter(([key]) => /^app\/g\d+\//.test(key))
          .map(([key, value]) => [key.replace(/^app\/g\d+\//, ''), value]),
      ),
    );
  }

  async record(name) {
    return JSON.parse((await this.stored())[name]);
  }

  async rows(table) {
    const chunks = Object.entries(await this.stored()).filter(([key]) => key.startsWith(`${table}/`));
    return chunks.sort().flatMap(([, value]) => JSON.parse(value));
  }

  /** Changes a stored value while the app is closed. */
  async overwrite(name, text) {
    await this.setForeground(false);
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(`app/g${JSON.parse(localStorage['app/store']).generation}/${key}`, value),
      [name, text],
    );
    await this.restart();
  }

  /** Opens a session of exactly these questions. */
  async meet(...wanted) {
    const session = { id: 900, kind: 'practice', startedAt: 0, seconds: 0, attemptIds: [], index: 0, seed: 7 };
    const questionIds = wanted.map(question => question.id);
    await this.overwrite(
      'practice',
      JSON.stringify({ ...session, questionIds, cutShort: false, draft: {}, questionSeconds: 0 }),
    );
    await this.tap(/演習を再開する/);
  }

  async practise(format, count = 5) {
    await this.tab('演習');
    const formats = this.control('group', '形式');
    await formats.getByRole('checkbox', { name: 'すべて' }).click();
    await formats.getByRole('checkbox', { name: format }).click();
    await this.tap(`${count}問`, 'radio');
    await this.tap('演習を始める');
    await this.sees(/^1 \/ \d+問$/);
  }

  async question() {
    const { questionIds, index } = await this.record('practice');
    return questionById(questionIds[index]);
  }

  options() {
    return this.control('radiogroup', '選択肢').getByRole('radio');
  }

  async chooseTerm(blank, term) {
    await this.control('radiogroup', `空欄${KANA[blank]}に入る語句`).getByText(term, { exact: true }).last().click();
  }

  async fillIn(question, isCorrect) {
    if (question.format === 'written')
      return this.type('解答（40字程度）', isCorrect ? question.answer : question.keywords[0]);
    if (question.format === 'multiBlank') {
      const rival = question.options.findIndex((_, term) => !question.answer.includes(term));
      const terms = isCorrect ? question.answer : [rival, ...question.answer.slice(1)];
      for (const [blank, term] of terms.entries()) await this.chooseTerm(blank, question.options[term]);
      return;
    }
    const wanted = squeezed(question.options[isCorrect ? question.answer : (question.answer + 1) % 5]);
    await expect(this.options()).toHaveCount(5);
    const place = (await this.options().allTextContents()).findIndex(text => squeezed(text).slice(1) === wanted);
    expect(place).toBeGreaterThanOrEqual(0);
    await this.options().nth(place).click();
  }

  async answer(isCorrect) {
    const question = await this.question();
    await this.fillIn(question, isCorrect);
    await this.tap('解答する');
    if (question.format === 'written') {
      for (const { element } of isCorrect ? question.rubric : []) await this.text(element).click();
      await this.tap('採点を確定する');
      if (!isCorrect) await this.tap('0点で確定する');
    }
    await expect(this.part('verdict')).toHaveText(isCorrect ? /^○ 正解/ : /^× 不正解/);
    return question;
  }

  async endSession() {
    await this.tap('演習をやめる');
    await this.tap('ここで終了する');
    await this.tap('結果を閉じる');
  }

  async judge(isCorrect) {
    await expect(this.control('button', '正しい')).toBeVisible();
    const statement = await this.part('statement').textContent();
    const item = quickItems.find(other => other.statement === statement);
    await this.tap(item.isTrue === isCorrect ? '正しい' : '誤り');
    await expect(this.part('verdict')).toHaveText(isCorrect ? /^○ 正解/ : /^× 不正解/);
    return item;
  }

  async startMock() {
    await this.tap(/^模擬試験/);
    await this.tap(new RegExp(mockSets[0].title));
    await this.tap('試験を始める');
    await this.sees('問1');
    return mockSets[0].questionIds.map(questionById);
  }

  async goToMockQuestion(number) {
    await this.tap('一覧・終了');
    await this.tap(new RegExp(`^問${number} `));
    await this.sees(`問${number}`);
  }

  async handIn() {
    await this.tap('一覧・終了');
    await this.tap('試験を終了する');
    await this.tap('提出して採点する');
  }

  async writeMemo(text) {
    await this.tap(/メモを書く$/);
    await this.type('メモの内容', text);
    await this.tap('保存');
    await this.sees('メモを保存しました');
  }

  async pickFile(button, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(file);
  }
}

module.exports = { Learner, mockSets, questions };
