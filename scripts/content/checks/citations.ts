/** Holds citations to their one form and, given the corpus, to authorities that exist and are current. */
import { citationFinder } from '../../../src/data/citations';
import type { Corpus } from '../corpus';
import { passagesOf, type Source } from '../source';

/** A law that a question makes up for its facts. */
const IMAGINED_LAWS = ['[Ａ-Ｚ]法', '本件法律', '本件条例'];

export function checkCitationForm(source: Source): string[] {
  const { laws, outside } = source.authorities;
  const names = [...laws, ...outside.map(authority => authority.name), ...IMAGINED_LAWS].join('|');
  const offForm = new RegExp(
    `(?<!\\d)(?=\\d+条(?![約件例]))(?<!${names})\\d+条|[０-９]+条|(?<![共合])同[法条項](?![人件例])`,
    'g',
  );
  return passagesOf(source).flatMap(({ id, text }) =>
    Array.from(text.replace(/〔[^〕]*〕/g, '').matchAll(offForm), match => {
      const context = match.input.slice(Math.max(0, match.index - 12), match.index + 8).replaceAll('\n', ' ');
      return `${id}: cite as 民法95条1項, with the name of a listed law each time: …${context}…`;
    }),
  );
}

/** A note that marks one paragraph stale spares a citation of another. */
function isSpared(citation: string, staleNote: string): boolean {
  const stale = /^Paragraph (\d+) .*The other paragraphs can be used/.exec(staleNote)?.[1];
  const cited = /(\d+)項/.exec(citation)?.[1];
  return stale !== undefined && cited !== undefined && stale !== cited;
}

export function checkCitationsResolve(source: Source, corpus: Corpus): string[] {
  const find = citationFinder(source.authorities.laws);
  const outside = new Set(source.authorities.outside.map(authority => authority.name));

  function faultOf(citation: string): string {
    if (outside.has(citation.replace(/〔.*/, ''))) return '';
    const found = corpus.citations(citation)[0]?.found ?? [];
    if (!found.length) return 'does not resolve';
    if (found[0].stale && !isSpared(citation, found[0].stale)) return `is stale: ${found[0].stale}`;
    const names = corpus.leadingCases.filter(({ date }) => date === citation).map(({ name }) => `〔${name}〕`);
    return names.length ? `needs its name: ${names.join(' or ')}, or its own if it is another case of that day` : '';
  }

  const faults = new Map<string, string>();
  return passagesOf(source).flatMap(({ id, text }) =>
    [...new Set(find(text).map(citation => citation.text))].flatMap(citation => {
      const fault = faults.get(citation) ?? faultOf(citation);
      faults.set(citation, fault);
      return fault ? [`${id}: ${citation} ${fault}`] : [];
    }),
  );
}
