/** Finds the units that hold a query, and the place in each where the reader should open. */
import type { CitationFinder } from '../data/citations';
import type { Unit } from '../data/content';
import { inlinesOf, parseEmphasis, parseMarkdown, type Block } from '../data/markdown';
import { sumOf } from './lists';
import { findRanges, fold, holdsAll, wordsOf } from './search';

export interface IndexedUnit {
  unit: Unit;
  /** Title and body, folded and without markup. */
  folded: string;
}

const MARKUP = /\*\*|^(?:#{2,3}|-|\d+\.|>) |^\|[ :|-]+$/gm;

export const indexUnits = (units: readonly Unit[]): IndexedUnit[] =>
  units.map(unit => ({ unit, folded: fold(`${unit.title}\n${unit.body.replace(MARKUP, '').replaceAll('|', ' ')}`) }));

export interface UnitHit {
  unit: Unit;
  count: number;
  /** The line of the body with the first match, or the first line where only the title matches. */
  line: number;
}

/** A match in the title comes first, then the units with most matches. */
export function searchUnits(index: readonly IndexedUnit[], words: readonly string[]): UnitHit[] {
  const inTitle = (hit: UnitHit): number => Number(holdsAll(fold(hit.unit.title), words));
  return index
    .filter(({ folded }) => words.length > 0 && holdsAll(folded, words))
    .map(({ unit, folded }) => {
      const bodyStart = folded.indexOf('\n') + 1;
      const lead = folded.slice(bodyStart, Math.max(bodyStart, folded.indexOf(words[0], bodyStart)));
      return { unit, count: folded.split(words[0]).length - 1, line: lead.split('\n').length - 1 };
    })
    .sort((a, b) => inTitle(b) - inTitle(a) || b.count - a.count);
}

const plainTextOf = (block: Block): string =>
  inlinesOf(block)
    .map(inline => parseEmphasis(inline).text)
    .join('　');

export const matchedText = ({ unit, line }: UnitHit): string =>
  parseMarkdown(unit.body.split('\n')[line]).map(plainTextOf).join('');

/**
 * Returns the index of the first block that cites exactly `query`, else of the first that contains all of its words,
 * else of the first that contains its first word, else 0. The citation takes priority because 民法32条 is also a
 * prefix of 民法32条の2.
 */
export function findTargetBlockIndex(blocks: readonly Block[], query: string, findCitations: CitationFinder): number {
  const words = wordsOf(query);
  if (words.length === 0) return 0;
  const matches = blocks.filter(block => fold(plainTextOf(block)).includes(words[0]));
  const citingBlock = matches.find(block => findCitations(plainTextOf(block)).some(({ key }) => key === query));
  const blockWithAllWords = matches.find(block => holdsAll(fold(plainTextOf(block)), words));
  return Math.max(0, blocks.indexOf(citingBlock ?? blockWithAllWords ?? matches[0]));
}

export const countMatches = (blocks: readonly Block[], words: readonly string[]): number =>
  words.length ? sumOf(blocks, block => findRanges(plainTextOf(block), words).length) : 0;

const FULL_NAMES: Record<string, string> = {
  行手法: '行政手続法',
  行審法: '行政不服審査法',
  行訴法: '行政事件訴訟法',
  国賠: '国家賠償',
};

/** A query in the textbook's own spelling, which has no short names for laws and no 第 before an article. */
export const respelt = (query: string): string =>
  query.replace(/行[手審訴]法|国賠/g, short => FULL_NAMES[short]).replace(/第(?=[\d０-９]+条)|(?<=条)第/g, '');
