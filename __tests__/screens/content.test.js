import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Provider } from 'react-redux';
import { givenFor } from '../../dev/sampleHistory';
import { bank } from '../../src/data/bank';
import { inlinesOf, parseEmphasis, parseMarkdown } from '../../src/data/markdown';
import { ExplanationView } from '../../src/screens/explanation/components/ExplanationView';
import { QuestionView } from '../../src/screens/question/QuestionView';
import { BlockView } from '../../src/screens/textbook/components/BlockView';
import { wordsOf } from '../../src/study/search';
import { awkwardText } from '../support/awkwardText';
import { newLearner } from '../support/phone';

jest.useFakeTimers();

const store = newLearner();
const textIn = node =>
  typeof node === 'string' ? node : [node?.children ?? (Array.isArray(node) ? node : [])].flat().map(textIn).join('');
const bare = text => text.replace(/[\s：]/g, '');

/** The pieces that the element does not show. */
function missingFrom(element, pieces) {
  render(
    <Provider store={store}>
      <NavigationContainer>{element}</NavigationContainer>
    </Provider>,
  );
  const shown = bare(textIn(screen.toJSON()));
  screen.unmount();
  return pieces.filter(piece => !shown.includes(bare(piece)));
}

const drawn = (blocks, words) => blocks.map((block, index) => <BlockView key={index} block={block} words={words} />);
const textsOf = blocks => blocks.flatMap(inlinesOf).map(inline => parseEmphasis(inline).text);

test.each(bank.units.all().map(unit => [unit.id, unit]))(
  'all of %s, its questions and their explanations is drawn',
  (_id, unit) => {
    const blocks = parseMarkdown(unit.body);
    expect(missingFrom(drawn(blocks, []), textsOf(blocks))).toEqual([]);
    for (const question of bank.questions.pick(unit.questionIds).filter(({ unitIds }) => unitIds[0] === unit.id)) {
      const { stem, options, optionNotes, statements = [], format, answer, explanation } = question;
      const asked = [stem, ...options, ...statements.map(({ text }) => text)];
      expect(missingFrom(<QuestionView question={question} draft={{}} seed={1} />, asked)).toEqual([]);
      const notes = optionNotes.filter((_, option) => format === 'single5' || answer.includes(option));
      const explained = <ExplanationView question={question} attempt={{ given: givenFor(question, false), seed: 1 }} />;
      expect(missingFrom(explained, [explanation, ...notes, ...statements.map(({ note }) => note)])).toEqual([]);
    }
  },
);

test('random text is drawn whole, whatever is being searched for', () => {
  fc.assert(
    fc.property(awkwardText(80), awkwardText(2), (body, query) => {
      const blocks = parseMarkdown(body);
      const outsideTables = textsOf(blocks.filter(block => block.kind !== 'row'));
      expect(missingFrom(drawn(blocks, wordsOf(query)), outsideTables)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
