/**
 * FlashList estimates an unmeasured item at 200 points, and renders again until the measured items fill the viewport.
 * A block averages about a third of that height, so one list item per group of blocks needs fewer render passes.
 */
import type { Block } from '../../data/markdown';

const MAX_GROUP_SIZE = 3;

/** Splits `blocks` into consecutive groups. Each of `scrollTargets` starts a group, so `scrollToIndex` can reach it. */
export function groupBlocks(blocks: readonly Block[], scrollTargets: ReadonlySet<Block>): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.length < MAX_GROUP_SIZE && !scrollTargets.has(block)) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups;
}
