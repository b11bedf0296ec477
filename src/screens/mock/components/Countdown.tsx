import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Txt } from '../../../components';
import { useLook } from '../../../theme/Look';
import { typeScale } from '../../../theme/tokens';
import { countdown } from '../../../wording/formats';
import { useMockClock } from '../useMockClock';

const HURRY_SECONDS = 10 * 60;

/** The font's digits differ in width, so each has a cell of its own and the clock does not jitter. */
export function Countdown({ onTimeUp }: { onTimeUp: () => void }): ReactElement {
  const seconds = useMockClock(onTimeUp);
  const em = typeScale.heading.size * useLook().textScale * useWindowDimensions().fontScale;
  const text = countdown(seconds);
  return (
    <View accessible role="timer" aria-label={`残り時間 ${text}`} className="flex-row">
      {Array.from(text, (character, place) => (
        <Txt
          key={place}
          kind="heading"
          tone={seconds <= HURRY_SECONDS ? 'wrong' : 'ink'}
          className="text-center"
          style={{ minWidth: em * (character === ':' ? 0.4 : 0.78) }}
        >
          {character}
        </Txt>
      ))}
    </View>
  );
}
