import fc from 'fast-check';
import { bank } from '../../src/data/bank';
import { inlinesOf, parseEmphasis, parseMarkdown } from '../../src/data/markdown';
import { findRanges, fold, snippetOf, wordsOf } from '../../src/study/search';
import {
  countMatches,
  findTargetBlockIndex,
  indexUnits,
  matchedText,
  respelt,
  searchUnits,
} from '../../src/study/unitSearch';
import { awkwardText } from '../support/awkwardText';

const marked = (text, query) => findRanges(text, wordsOf(query)).map(({ start, end }) => text.slice(start, end));
const search = (units, query) => searchUnits(indexUnits(units), wordsOf(query));

test('markdown is read into headings, items, quotes, tables and paragraphs', () => {
  const table = [
    ['', 'b'],
    ['c', 'd'],
  ];
  expect(
    parseMarkdown('## 題\r\n- 甲\r\n2. 乙\r\n> 一\r\n> 二\r\n\r\n| | b |\r\n|---|:-:|\r\n| c | d |\r\n本文'),
  ).toEqual([
    { kind: 'heading', level: 2, text: '題' },
    { kind: 'item', marker: '・', text: '甲' },
    { kind: 'item', marker: '2.', text: '乙' },
    { kind: 'quote', text: '一\n二' },
    { kind: 'row', cells: table[0], table },
    { kind: 'row', cells: table[1], table },
    { kind: 'paragraph', text: '本文' },
  ]);
  expect(parseEmphasis('あ**い**う**えお**')).toEqual({
    text: 'あいうえお',
    bold: [
      { start: 1, end: 2 },
      { start: 3, end: 5 },
    ],
  });
});

test.each([
  ['ＡＤＲとadr', 'Adr', ['ＡＤＲ', 'adr']],
  ['民法177条', '１７７', ['177']],
  ['㍿とｶﾞｲﾄﾞの説明', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['㍿とｶﾞｲﾄﾞの説明', '説明　会社', ['㍿', '説明']],
  ['𠮟責と叱責', '責', ['責', '責']],
  ['a(b*c\\d.', '( * \\', ['(', '*', '\\']],
  ['abc', '.', []],
])('in %s, the query %s highlights %j', (text, query, expected) => {
  expect(marked(text, query)).toEqual(expected);
});

test('a search sees through markup, does not match it, and puts a title match first', () => {
  const units = [
    { title: '甲', body: '## 前\n行政**指導**と指導\n| a | b |\n|---|---|' },
    { title: '行政指導', body: '本文' },
  ];
  expect(search(units, '行政指導').map(hit => [hit.unit.title, matchedText(hit)])).toEqual([
    ['行政指導', '本文'],
    ['甲', '行政指導と指導'],
  ]);
  expect(['*', '#', '|', '-', ' '].flatMap(query => search(units, query))).toEqual([]);
});

const getBlockText = block =>
  inlinesOf(block)
    .map(inline => parseEmphasis(inline).text)
    .join(' ');

test('an article opens at its own citation, not at an earlier branch article', () => {
  const blocks = parseMarkdown('同時死亡（民法32条の2）\n取消し（民法32条1項）');
  expect(findTargetBlockIndex(blocks, '民法32条', bank.citationFinder())).toBe(1);
});

test('a query of two words opens at the first block that contains both', () => {
  expect(findTargetBlockIndex(parseMarkdown('時効\n援用\n時効の援用'), '時効 援用', bank.citationFinder())).toBe(2);
});

test('matches are counted across paragraphs and table cells', () => {
  expect(countMatches(parseMarkdown('**時効**と時効\n| 時効 | 代理 |'), wordsOf('時効'))).toBe(3);
});

test('a query that no block contains opens at the first block', () => {
  expect(findTargetBlockIndex(parseMarkdown('時効\n代理'), '相続', bank.citationFinder())).toBe(0);
});

test('any stretch of a real paragraph is found, shown in the snippet and opened at', () => {
  const index = indexUnits(bank.units.all());
  fc.assert(
    fc.property(
      fc.constantFrom(...bank.units.all()),
      fc.nat(),
      fc.nat(),
      fc.integer({ min: 1, max: 8 }),
      (unit, pick, from, length) => {
        const blocks = parseMarkdown(unit.body);
        const paragraphs = blocks.filter(block => block.kind === 'paragraph');
        const letters = [...parseEmphasis(paragraphs[pick % paragraphs.length].text).text];
        const words = wordsOf(
          letters
            .slice(from % letters.length)
            .slice(0, length)
            .join(''),
        );
        fc.pre(words.length > 0);
        const hit = searchUnits(index, words).find(found => found.unit === unit);
        expect(fold(snippetOf(matchedText(hit), words.slice(0, 1)))).toContain(words[0]);
        const targetBlock = blocks[findTargetBlockIndex(blocks, words.join(' '), bank.citationFinder())];
        expect(fold(getBlockText(targetBlock))).toContain(words[0]);
      },
    ),
  );
});

test('in random text, every highlight holds a word of the query', () => {
  fc.assert(
    fc.property(awkwardText(60), awkwardText(2), (body, query) => {
      const words = wordsOf(query);
      const snippets = search([{ title: '題', body }], query).map(hit => snippetOf(matchedText(hit), words));
      const highlights = [body, ...snippets].flatMap(text => marked(text, query));
      expect(highlights.filter(text => !words.some(word => fold(text).includes(word)))).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

test('short names of laws and 第 are respelt as the textbook writes them', () => {
  expect(['民法第９４条第2項', '行手法 第三者', '国賠法1条'].map(respelt)).toEqual([
    '民法９４条2項',
    '行政手続法 第三者',
    '国家賠償法1条',
  ]);
});
