/** `npm run content`: checks content/ and writes the JSON that the app bundles. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { FORMATS, SUBJECTS, type Content } from '../../src/data/content';
import { findProblems } from './checks';
import { describeMeasure, measureGiveaways } from './checks/giveaways';
import { compile } from './compile';
import { openCorpus } from './corpus';
import { lawCoverage, pastPointCoverage } from './coverage';
import { readSource } from './source';

const OUTPUT = 'assets/content';

function describeCounts({ questions, quickItems, units, mockSets }: Content): string[] {
  const characters = units.reduce((sum, unit) => sum + unit.body.length, 0);
  const trueItems = quickItems.filter(item => item.isTrue).length;
  return [
    `${questions.length} questions, ${quickItems.length} quick items (${trueItems} true), ` +
      `${units.length} units (${characters} characters), ${mockSets.length} mock sets`,
    ...SUBJECTS.map(subject => {
      const own = questions.filter(question => question.subject === subject);
      const counts = FORMATS.map(format => `${own.filter(question => question.format === format).length} ${format}`);
      return `  ${subject}: ${counts.join(', ')}`;
    }),
  ];
}

async function build(): Promise<void> {
  const { law, points } = parseArgs({ options: { law: { type: 'string' }, points: { type: 'string' } } }).values;
  const source = readSource('content');
  const content = compile(source);
  const corpus = law ? await openCorpus(law) : undefined;

  const problems = findProblems(source, content, corpus);
  if (problems.length) throw new Error([...problems, `${problems.length} problems in content/`].join('\n'));

  mkdirSync(OUTPUT, { recursive: true });
  for (const [name, records] of Object.entries(content))
    writeFileSync(`${OUTPUT}/${name}.json`, JSON.stringify(records));

  const lines = describeCounts(content);
  if (corpus) {
    lines.push(...measureGiveaways(source.units.flatMap(unit => unit.questions)).map(describeMeasure));
    lines.push(...lawCoverage(source, corpus));
  }
  if (points) lines.push(pastPointCoverage(source, points));
  console.log(lines.join('\n'));
}

build().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
