/** Finds citations in prose. The content build indexes them and the screens link them with this one reader. */

export interface Citation {
  start: number;
  /** The citation as written, paragraph and item included. */
  text: string;
  /** What it is indexed under: the article, or the case with its name. */
  key: string;
}

export type CitationFinder = (prose: string) => Citation[];

const CASE = '(?:最大?|大連?)[判決](?:明治|大正|昭和|平成|令和)(?:\\d+|元)年\\d+月\\d+日(?:〔[^〕]+〕)?';

export function citationFinder(laws: readonly string[]): CitationFinder {
  const names = [...laws].sort((a, b) => b.length - a.length).join('|');
  const article = `(?<!旧|改正前|改正前の|明治|帝国)((?:${names})\\d+条(?:の\\d+)*)(?:第?\\d+項)?(?:第?\\d+号(?:の\\d+)?)?`;
  const pattern = new RegExp(`${article}|${CASE}`, 'g');
  return prose =>
    Array.from(prose.matchAll(pattern), match => ({ start: match.index, text: match[0], key: match[1] ?? match[0] }));
}
