import type { ReactElement } from 'react';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface Props {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  /** Makes it a toggle. */
  checked?: boolean;
}

const FILLED_WHEN_ON: GlyphName[] = ['bookmark', 'flag'];

export function GlyphButton({ glyph, label, onPress, checked }: Props): ReactElement {
  const fills = FILLED_WHEN_ON.includes(glyph);
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      className="items-center justify-center"
      onPress={onPress}
    >
      <Glyph name={glyph} tone={checked ? 'accent' : 'muted'} filled={checked && fills} heavy={checked && !fills} />
    </Tappable>
  );
}
