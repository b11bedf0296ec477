import fc from 'fast-check';
import { groupBlocks } from '../../src/screens/textbook/blockGroups';

const arbitraryBlocks = fc.array(fc.record({ kind: fc.constantFrom('heading', 'paragraph'), text: fc.string() }));
const getHeadings = blocks => blocks.filter(block => block.kind === 'heading');

test('groups contain every block once, in order', () => {
  fc.assert(
    fc.property(arbitraryBlocks, blocks => {
      expect(groupBlocks(blocks, new Set(getHeadings(blocks))).flat()).toEqual(blocks);
    }),
  );
});

test('every scroll target is the first block of a group', () => {
  fc.assert(
    fc.property(arbitraryBlocks, blocks => {
      const scrollTargets = getHeadings(blocks);
      const firstBlocks = groupBlocks(blocks, new Set(scrollTargets)).map(group => group[0]);
      expect(getHeadings(firstBlocks)).toEqual(scrollTargets);
    }),
  );
});
