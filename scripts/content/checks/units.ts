/** Refuses unit text that is too short to teach from, or that the reader cannot draw. */
import { inlinesOf, parseEmphasis, parseMarkdown, type Block } from '../../../src/data/markdown';
import type { Source } from '../source';

const FEWEST_CHARACTERS = 4000;
const MOST_COLUMNS = 4;
const UNDRAWABLE = /^(#|>|\||[*+-] |---|===)|[*`]|__|~~|\]\(|<\/?[a-z][^>]*>/;

function checkBlock(block: Block): string[] {
  const problems = inlinesOf(block)
    .filter(inline => UNDRAWABLE.test(parseEmphasis(inline).text))
    .map(inline => `the reader cannot draw this syntax: ${inline}`);
  if (block.kind !== 'row') return problems;
  const { length } = block.cells;
  const fits = length > 1 && length <= MOST_COLUMNS && length === block.table[0].length;
  return fits
    ? problems
    : [...problems, `every row of a table needs the same 2 to ${MOST_COLUMNS} cells: ${block.cells}`];
}

function checkBody(body: string): string[] {
  return [
    ...(body.length < FEWEST_CHARACTERS ? [`${body.length} characters are fewer than ${FEWEST_CHARACTERS}`] : []),
    ...(body.match(/^[ \t]+\S.*/gm) ?? []).map(line => `the reader cannot draw indented lines: ${line}`),
    ...parseMarkdown(body).flatMap(checkBlock),
  ];
}

export const checkUnits = ({ units }: Source): string[] =>
  units.filter(unit => unit.body).flatMap(unit => checkBody(unit.body).map(message => `${unit.id}: ${message}`));
