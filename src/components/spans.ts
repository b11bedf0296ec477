/** Cuts text wherever emphasis, a highlight or a citation begins or ends, since the three may overlap. */
import type { Citation } from '../data/citations';
import type { Range } from '../data/markdown';
import { distinct } from '../study/lists';

export interface Span {
  text: string;
  isBold: boolean;
  isMarked: boolean;
  citation?: string;
}

export function spansOf(text: string, bold: Range[], marked: Range[], citations: Citation[]): Span[] {
  const links = citations.map(({ start, text: written, key }) => ({ start, end: start + written.length, key }));
  const edges = [...bold, ...marked, ...links].flatMap(({ start, end }) => [start, end]);
  const cuts = distinct([0, ...edges, text.length]).sort((a, b) => a - b);
  return cuts.slice(0, -1).map((cut, index) => {
    const covers = ({ start, end }: Range): boolean => start <= cut && cut < end;
    return {
      text: text.slice(cut, cuts[index + 1]),
      isBold: bold.some(covers),
      isMarked: marked.some(covers),
      citation: links.find(covers)?.key,
    };
  });
}
