import fc from 'fast-check';
import { parseMarkdown } from '../../src/data/markdown';
import { splitIntoSections } from '../../src/data/sections';
import { awkwardText } from '../support/awkwardText';

test('a section starts at each level-2 heading', () => {
  const blocks = parseMarkdown('前書き\n## **代理**\n### 顕名\n本文\n## 時効');
  expect(splitIntoSections(blocks)).toMatchObject([
    { title: '', startIndex: 0 },
    { title: '代理', startIndex: 1 },
    { title: '時効', startIndex: 4 },
  ]);
});

test('the sections of any text contain every block once, in order', () => {
  fc.assert(
    fc.property(awkwardText(80), text => {
      const blocks = parseMarkdown(text);
      expect(splitIntoSections(blocks).flatMap(section => section.blocks)).toEqual(blocks);
    }),
  );
});
