import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { bank } from '../data/bank';
import { parseEmphasis } from '../data/markdown';
import { findRanges } from '../study/search';
import { useLook } from '../theme/Look';
import { fonts } from '../theme/tokens';
import { spansOf } from './spans';
import { Txt, type TxtProps } from './Txt';

interface Props extends TxtProps {
  text: string;
  /** Folded words to highlight. */
  words?: readonly string[];
  /** Draws `**` as emphasis and citations as links. Only for our own content: a learner's text stays text. */
  rich?: boolean;
}

const BOLD: TextStyle = { fontFamily: fonts.bold };

export function Prose({ text: source, words = [], rich, ...rest }: Props): ReactElement {
  const navigation = useNavigation();
  const { palette } = useLook();
  const marked: TextStyle = { backgroundColor: palette.marker, color: palette.ink };
  const linked: TextStyle = { textDecorationLine: 'underline', textDecorationColor: palette.edge };
  const { text, bold } = rich ? parseEmphasis(source) : { text: source, bold: [] };
  const spans = spansOf(
    text,
    bold,
    words.length ? findRanges(text, words) : [],
    rich ? bank.citationFinder()(text) : [],
  );

  return (
    <Txt kind="reading" {...rest}>
      {spans.map(({ text: piece, isBold, isMarked, citation }, index) =>
        isBold || isMarked || citation ? (
          <Text
            key={index}
            testID={isMarked ? 'highlight' : undefined}
            role={citation ? 'link' : undefined}
            style={[isBold && BOLD, isMarked && marked, Boolean(citation) && linked]}
            onPress={citation ? () => navigation.navigate('Citation', { citation }) : undefined}
          >
            {piece}
          </Text>
        ) : (
          piece
        ),
      )}
    </Txt>
  );
}
