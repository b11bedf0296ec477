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
  if (block.kind !== 'table') return problems;
  const [header] = block.rows;
  const fits =
    header.length > 1 && header.length <= MOST_COLUMNS && block.rows.every(row => row.length === header.length);
  return fits ? problems : [...problems, `every row of a table needs the same 2 to ${MOST_COLUMNS} cells: ${header}`];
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
