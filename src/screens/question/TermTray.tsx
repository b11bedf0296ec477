import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Segments, Tappable, Txt } from '../../components';
import { KANA } from '../../data/content';

interface Props {
  terms: string[];
  order: number[];
  blanks: (number | null)[];
  current: number;
  onSwitch: (blank: number) => void;
  onChoose: (term: number) => void;
}

/** The four blanks and the twenty terms. It scrolls by itself, so that the passage above stays where it is. */
export function TermTray({ terms, order, blanks, current, onSwitch, onChoose }: Props): ReactElement {
  return (
    <View className="max-h-[46%] gap-2 border-t border-line px-gutter pt-2">
      <Segments
        label="空欄"
        options={blanks.map((_, blank) => blank)}
        nameOf={blank => (blanks[blank] === null ? KANA[blank] : `${KANA[blank]} 済`)}
        value={current}
        onChange={onSwitch}
      />
      <ScrollView persistentScrollbar>
        <View
          role="radiogroup"
          aria-label={`空欄${KANA[current]}に入る語句`}
          className="flex-row flex-wrap gap-1.5 pb-2"
        >
          {order.map((term, place) => {
            const usedIn = blanks.indexOf(term);
            const isChosen = usedIn === current;
            return (
              <Tappable
                key={term}
                role="radio"
                aria-checked={isChosen}
                className={`max-w-full flex-row items-center gap-1.5 rounded-button border px-2.5 py-1 ${isChosen ? 'border-accent bg-accent-wash' : 'border-line bg-paper'}`}
                onPress={() => onChoose(term)}
              >
                <Txt
                  kind="small"
                  bold={usedIn >= 0}
                  tone={usedIn >= 0 ? 'accent' : 'muted'}
                  className="min-w-5 text-center"
                >
                  {KANA[usedIn] ?? place + 1}
                </Txt>
                <Txt kind="reading" className="shrink">
                  {terms[term]}
                </Txt>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
