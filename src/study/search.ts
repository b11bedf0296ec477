/** Search that ignores case and width. A query is only ever compared as text, never read as a pattern. */
import type { Range } from '../data/markdown';

/** A character with the marks that normalising may merge into it, half-width ﾞ and ﾟ among them. */
const CLUSTER = /[^][\p{M}\uFF9E\uFF9F]*/gu;
const SNIPPET = { before: 14, length: 64 };

export const fold = (text: string): string => text.normalize('NFKC').toLowerCase();

/** The words of a query, all of which must be found. */
export const wordsOf = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

export const holdsAll = (folded: string, words: readonly string[]): boolean =>
  words.every(word => folded.includes(word));

/** Where the words stand in the original text. Folding changes lengths (ｶﾞ, ㍿), so offsets are mapped back. */
export function findRanges(text: string, words: readonly string[]): Range[] {
  const whole = fold(text);
  if (!words.some(word => whole.includes(word))) return [];
  const origins: Range[] = [];
  const folded = text.replace(CLUSTER, (cluster: string, start: number) => {
    const piece = fold(cluster);
    for (let unit = 0; unit < piece.length; unit += 1) origins.push({ start, end: start + cluster.length });
    return piece;
  });
  const ranges: Range[] = [];
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      ranges.push({ start: origins[at].start, end: origins[at + word.length - 1].end });
    }
  }
  return ranges.sort((a, b) => a.start - b.start);
}

/** A line or two of the text, starting shortly before the first match. */
export function snippetOf(text: string, words: readonly string[]): string {
  const start = findRanges(text, words)[0]?.start ?? 0;
  const before = Array.from(text.slice(0, start));
  const after = Array.from(text.slice(start));
  const head = before.length > SNIPPET.before ? '…' : '';
  const tail = after.length > SNIPPET.length ? '…' : '';
  return head + before.slice(-SNIPPET.before).join('') + after.slice(0, SNIPPET.length).join('') + tail;
}
