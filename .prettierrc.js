module.exports = {
  arrowParens: 'avoid',
  printWidth: 120,
  singleQuote: true,
  overrides: [{ files: '*.md', options: { proseWrap: 'never' } }],
};
