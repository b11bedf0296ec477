import { parseEmphasis, type Block } from './markdown';

/** One page of the reader. */
export interface Section {
  title: string;
  /** The index of its first block among the blocks of the unit. */
  startIndex: number;
  blocks: Block[];
}

/** Splits `blocks` before each level-2 heading. Blocks before the first heading form a section with an empty title. */
export function splitIntoSections(blocks: readonly Block[]): Section[] {
  const sections: Section[] = [];
  blocks.forEach((block, index) => {
    const isSectionHeading = block.kind === 'heading' && block.level === 2;
    if (isSectionHeading || index === 0) {
      sections.push({ title: isSectionHeading ? parseEmphasis(block.text).text : '', startIndex: index, blocks: [] });
    }
    sections[sections.length - 1].blocks.push(block);
  });
  return sections;
}
