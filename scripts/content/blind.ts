/** `npm run content:blind -- FILE [ID...]`: prints questions without keys or notes, for a checker to solve. */
import { KANA } from '../../src/data/content';
import { notedOf, readQuestions, type SourceQuestion } from './source';

function optionLines(question: SourceQuestion): string[] {
  const texts = notedOf(question).map(part => part.text);
  if (question.shape === 'multiBlank') return [texts.join(' / ')];
  if (question.shape !== 'pair') return texts.map((text, index) => `${index + 1} ${text}`);
  const pairs = question.options.map((pair, index) => `${index + 1} ${pair}`);
  return [...texts.map((text, index) => `${KANA[index]} ${text}`), pairs.join('  ')];
}

const [file, ...ids] = process.argv.slice(2);
for (const question of readQuestions(file)) {
  if (ids.length && !ids.includes(question.id)) continue;
  console.log([`■ ${question.id}`, question.stem, ...optionLines(question), ''].join('\n'));
}
