import type { ReactElement, ReactNode } from 'react';
import { Txt } from '../../components';
import { KANA } from '../../data/content';

interface Props {
  text: string;
  /** What stands in each blank so far. */
  terms?: (string | undefined)[];
  current?: number;
  onPressBlank?: (blank: number) => void;
}

/** An instruction's 空欄［ア］〜［エ］ only names blanks, and is left as text. */
const BLANK = /(?<!空欄|］〜|空欄［.］[・、]?|空欄［.］及び)［([アイウエオカ])］/;

export const blankLabel = (blank: number): string => `［${KANA[blank]}］`;

const ASKED_FOR = /(妥当でないもの|妥当なもの|誤っているもの|正しいもの)/;

/** Whether the true or the false option is wanted is the easiest thing to misread on a train. */
function Plain({ text }: { text: string }): ReactNode {
  return text.split(ASKED_FOR).map((piece, index) =>
    index % 2 ? (
      <Txt key={index} kind="reading" bold>
        {piece}
      </Txt>
    ) : (
      piece
    ),
  );
}

/** A question's text, with its blanks set off. */
export function Stem({ text, terms = [], current, onPressBlank }: Props): ReactElement {
  return (
    <Txt kind="reading">
      {text.split(BLANK).map((piece, index) => {
        if (index % 2 === 0) return <Plain key={index} text={piece} />;
        const blank = KANA.findIndex(label => label === piece);
        const term = terms[blank];
        return (
          <Txt
            key={index}
            kind="reading"
            bold
            tone={blank === current ? 'over-accent' : 'accent'}
            className={blank === current ? 'bg-accent' : 'bg-accent-wash'}
            role={onPressBlank && 'button'}
            aria-label={onPressBlank && `空欄${piece}：${term ?? '未選択'}`}
            onPress={onPressBlank && (() => onPressBlank(blank))}
          >
            {term ? `［${piece}：${term}］` : `［\u00A0${piece}\u00A0］`}
          </Txt>
        );
      })}
    </Txt>
  );
}
