import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Badge } from '../../../components';
import { KANA, type BlankQuestion } from '../../../data/content';
import type { Attempt } from '../../../data/records';
import { blanksOf } from '../../../study/grading';
import { optionOrder } from '../../../study/shuffle';
import { Reason } from './Reason';

/** Each blank's right term, then the learner's term where it differs. The other terms wait behind a button. */
export function BlankReasons({ question, attempt }: { question: BlankQuestion; attempt?: Attempt }): ReactElement {
  const [showsRest, setShowsRest] = useState(false);
  const given = blanksOf(attempt?.given);
  const wordsOf = (term: number): { text: string; note: string } => ({
    text: question.options[term],
    note: question.optionNotes[term],
  });
  const order = optionOrder(question, attempt?.seed);
  const rest = order.filter(term => !question.answer.includes(term) && !given.includes(term));
  return (
    <View className="pt-2">
      {question.answer.map((term, blank) => {
        const chosen = given[blank];
        return (
          <Fragment key={term}>
            <Reason label={KANA[blank]} isTrue {...wordsOf(term)}>
              <Badge tone="right" label="答え" />
              {chosen === term && <Badge tone="right" label="あなたの解答" />}
              {chosen !== null && chosen !== term && <Badge tone="wrong" label="間違えた空欄" />}
              {attempt && chosen === null && <Badge tone="muted" label="未解答" />}
            </Reason>
            {chosen !== null && chosen !== term && (
              <Reason label={KANA[blank]} isTrue={false} {...wordsOf(chosen)}>
                <Badge tone="wrong" label="あなたの解答" />
              </Reason>
            )}
          </Fragment>
        );
      })}
      {showsRest ? (
        rest.map(term => (
          <Reason key={term} label={String(order.indexOf(term) + 1)} isTrue={false} {...wordsOf(term)} />
        ))
      ) : (
        <ActionButton
          look="second"
          glyph="down"
          label={`ほかの${rest.length}語の解説`}
          onPress={() => setShowsRest(true)}
        />
      )}
    </View>
  );
}
