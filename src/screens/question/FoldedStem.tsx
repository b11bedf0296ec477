import { useState, type ReactElement } from 'react';
import { Glyph, Tappable, Txt } from '../../components';
import type { Question } from '../../data/content';
import { Caption } from './Caption';
import { Stem } from './Stem';

const LONGEST_UNFOLDED = 130;

/** The stem of a question that has been answered. A long one is folded away, and blanks hold their right terms. */
export function FoldedStem({
  question,
  startsOpen = false,
}: {
  question: Question;
  startsOpen?: boolean;
}): ReactElement {
  const isLong = question.stem.length > LONGEST_UNFOLDED;
  const [isOpen, setOpen] = useState(startsOpen || !isLong);
  const terms = question.format === 'multiBlank' ? question.answer.map(term => question.options[term]) : [];
  return (
    <>
      <Caption question={question} isAnswered />
      {isLong && (
        <Tappable
          aria-expanded={isOpen}
          className="mb-2 flex-row items-center rounded-button bg-wash px-3"
          onPress={() => setOpen(!isOpen)}
        >
          <Txt className="flex-1">{isOpen ? '問題文を閉じる' : '問題文を見る'}</Txt>
          <Glyph name={isOpen ? 'up' : 'down'} size={18} />
        </Tappable>
      )}
      {isOpen && <Stem text={question.stem} terms={terms} />}
    </>
  );
}
