import fc from 'fast-check';

const PIECES = [
  '**',
  '*',
  '\n',
  '\r\n',
  '\n|',
  '|',
  '|\n',
  '---',
  '\n## ',
  '\n> ',
  '\n- ',
  '\n1. ',
  ' ',
  '(',
  '[',
  '\\',
  '$&',
  'ｶ',
  'ﾞ',
  'ガ',
  '\u3099',
  '㍿',
  '会社',
  'İ',
  'ß',
  'Ａ',
  'a',
  '𠮟',
  '\ud842',
  '民法1条',
  '最判昭和1年1月1日〔',
  '〕',
];

/** Text made of markup, pattern syntax and characters whose length changes when they are normalised. */
export const awkwardText = maxLength => fc.string({ unit: fc.constantFrom(...PIECES), maxLength, size: 'max' });
