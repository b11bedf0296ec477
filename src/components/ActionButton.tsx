import type { ReactElement } from 'react';
import type { Tone } from '../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Txt } from './Txt';
import { useRestingPress } from './useRestingPress';

const LOOKS = {
  main: { box: 'border-accent bg-accent', tone: 'over-accent' },
  second: { box: 'border-edge bg-transparent', tone: 'ink' },
  quiet: { box: 'border-transparent bg-transparent', tone: 'muted' },
  harmful: { box: 'border-wrong bg-transparent', tone: 'wrong' },
  off: { box: 'border-wash bg-wash', tone: 'muted' },
} satisfies Record<string, { box: string; tone: Tone }>;

export type ButtonLook = Exclude<keyof typeof LOOKS, 'off'>;

interface Props {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  glyph?: GlyphName;
  disabled?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
  /** For a button that is hit again and again without looking. */
  tall?: boolean;
}

export function ActionButton({ label, onPress, look = 'main', glyph, disabled, grow, tall }: Props): ReactElement {
  const [resting, press] = useRestingPress(onPress);
  const { box, tone } = LOOKS[disabled ? 'off' : look];
  return (
    <Tappable
      className={`flex-row items-center justify-center gap-2 rounded-button border px-3 ${tall ? 'py-5' : 'py-3.5'} ${box} ${grow ? 'flex-1' : ''}`}
      disabled={disabled || resting}
      onPress={press}
    >
      {glyph && <Glyph name={glyph} tone={tone} size={tall ? 26 : 20} heavy={tall} />}
      <Txt kind={tall ? 'heading' : 'plain'} bold tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tappable>
  );
}
