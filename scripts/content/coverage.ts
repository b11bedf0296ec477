/** Says how much of the examinable law the questions and quick items reach, and names the holes. */
import { citationFinder } from '../../src/data/citations';
import { readTable, type Corpus } from './corpus';
import { passagesOf, type Source } from './source';

const BY_ARTICLE = ['憲法', '行政手続法', '行政不服審査法', '行政事件訴訟法', '国家賠償法', '行政代執行法'];
const BY_CHAPTER = [
  '民法',
  '行政書士法',
  '地方自治法',
  '商法',
  '会社法',
  '個人情報保護法',
  '情報公開法',
  '公文書管理法',
  '戸籍法',
  '住民基本台帳法',
];
const CONTRACT_ARTICLES = { first: 549, last: 696 };

interface Target {
  name: string;
  reached: boolean;
}

function report(title: string, targets: Target[]): string {
  const holes = targets.filter(target => !target.reached).map(target => target.name);
  return `${title}: ${targets.length - holes.length}/${targets.length}${holes.length ? `; not reached: ${holes.join(', ')}` : ''}`;
}

export function lawCoverage(source: Source, corpus: Corpus): string[] {
  const find = citationFinder(source.authorities.laws);
  const asked = passagesOf(source).filter(passage => passage.kind !== 'unit');
  const cited = new Set(asked.flatMap(({ text }) => find(text).map(citation => citation.key)));

  function articlesOf(law: string, first?: string, last?: string): Target[] {
    const all = corpus.statutes.get(law) ?? [];
    const at = (id: string): number => all.findIndex(({ article }) => article === id);
    return (first && last ? all.slice(at(first), at(last) + 1) : all)
      .filter(({ article, deleted }) => !deleted && /^\d/.test(article))
      .map(({ article }) => article.replace(/^\d+/, '$&条').replaceAll('-', 'の'))
      .map(name => ({ name, reached: cited.has(law + name) }));
  }

  function divisionsOf(law: string, level: '章' | '節'): (Target & { first: number })[] {
    return (corpus.headings.get(law) ?? []).flatMap(heading => {
      const [, name, first, last = first] = /^\s*(第\S+\s.*) \[([\d-]+)(?:\.\.([\d-]+))?\]$/.exec(heading) ?? [];
      const articles = name?.split(/\s/)[0].includes(level) ? articlesOf(law, first, last) : [];
      return articles.length
        ? [{ name, first: parseInt(first, 10), reached: articles.some(({ reached }) => reached) }]
        : [];
    });
  }

  const leading = corpus.leadingCases
    .filter(({ status }) => status === 'confirmed')
    .map(({ date, name }) => `${date}〔${name}〕`)
    .map(name => ({ name, reached: cited.has(name) }));
  const contracts = divisionsOf('民法', '節').filter(
    ({ first }) => first >= CONTRACT_ARTICLES.first && first <= CONTRACT_ARTICLES.last,
  );
  return [
    report('Leading cases', leading),
    ...BY_ARTICLE.map(law => report(`${law} articles`, articlesOf(law))),
    report('民法 contract types', contracts),
    ...BY_CHAPTER.map(law => report(`${law} chapters`, divisionsOf(law, '章'))),
  ];
}

/** `table` lists what each real question tested; the law questions are numbers 1 to 46. */
export function pastPointCoverage(source: Source, table: string): string {
  const modelled = new Set(source.units.flatMap(unit => unit.questions.map(question => question.modelledOn)));
  const rows = readTable(table)
    .filter(row => Number(row.number) <= 46)
    .map(row => `${row.year}-${row.number}`);
  return report(
    'Past law questions modelled',
    rows.map(name => ({ name, reached: modelled.has(name) })),
  );
}
