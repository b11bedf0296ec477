/** Reads the small markdown subset that units are written in. Anything else stays plain text. */

export type Block =
  | { kind: 'heading'; level: 2 | 3; text: string }
  | { kind: 'paragraph'; text: string }
  | { kind: 'item'; marker: string; text: string }
  | { kind: 'quote'; text: string }
  /** `table` is all the rows of its table, the header first. */
  | { kind: 'row'; cells: string[]; table: string[][] };

/** A stretch of a string, in UTF-16 units, `end` excluded. */
export interface Range {
  start: number;
  end: number;
}

const TABLE_RULE = /^\|[\s:|-]*-[\s:|-]*$/;

function readLine(line: string): Block {
  const [, mark, text] = /^(#{2,3}|-|\d+\.|>) (.*)$/.exec(line) ?? [];
  if (mark === '##' || mark === '###') return { kind: 'heading', level: mark === '##' ? 2 : 3, text };
  if (mark === '>') return { kind: 'quote', text };
  if (mark) return { kind: 'item', marker: mark === '-' ? '・' : mark, text };
  if (/^\|.*\|$/.test(line)) {
    const cells = line
      .slice(1, -1)
      .split('|')
      .map(cell => cell.trim());
    return { kind: 'row', cells, table: [cells] };
  }
  return { kind: 'paragraph', text: line };
}

/** Each line is a block, except that neighbouring quote lines join. */
export function parseMarkdown(source: string): Block[] {
  const blocks: Block[] = [];
  let open: Block | undefined;
  for (const line of source.split('\n').map(raw => raw.trim())) {
    if (TABLE_RULE.test(line)) continue;
    const block = line ? readLine(line) : undefined;
    if (open?.kind === 'row' && block?.kind === 'row') {
      block.table = open.table;
      block.table.push(block.cells);
    }
    if (open?.kind === 'quote' && block?.kind === 'quote') open.text += `\n${block.text}`;
    else {
      open = block;
      if (block) blocks.push(block);
    }
  }
  return blocks;
}

/** The pieces of inline text in a block: one, or a row's cells. */
export const inlinesOf = (block: Block): string[] => (block.kind === 'row' ? block.cells : [block.text]);

/** Takes the `**` marks out of inline text and says which ranges of the result they emphasised. */
export function parseEmphasis(source: string): { text: string; bold: Range[] } {
  const bold: Range[] = [];
  const text = source.replace(/\*\*(.+?)\*\*/g, (_whole: string, inner: string, offset: number) => {
    const start = offset - bold.length * 4;
    bold.push({ start, end: start + inner.length });
    return inner;
  });
  return { text, bold };
}
