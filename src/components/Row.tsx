import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  title?: string;
  detail?: string;
  value?: string;
  glyph?: GlyphName;
  /** Stands before the text, in place of a glyph. */
  lead?: ReactNode;
  /** Stands under the title. */
  children?: ReactNode;
  onPress?: () => void;
}

export const ROW_BOX = 'flex-row items-center gap-3 border-b border-line py-3.5';

export function RowText({ title, detail, children }: Pick<Props, 'title' | 'detail' | 'children'>): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      {title ? <Txt>{title}</Txt> : null}
      {children}
      {detail ? (
        <Txt kind="small" tone="muted">
          {detail}
        </Txt>
      ) : null}
    </View>
  );
}

/** A line of a list. With `onPress` it leads somewhere, and shows a chevron. */
export function Row({ value, glyph, lead, onPress, ...text }: Props): ReactElement {
  const content = (
    <>
      {glyph ? <Glyph name={glyph} /> : lead}
      <RowText {...text} />
      {value ? (
        <Txt tone="muted" className="max-w-[55%] text-right">
          {value}
        </Txt>
      ) : null}
    </>
  );
  if (!onPress) return <View className={ROW_BOX}>{content}</View>;
  return (
    <Tappable className={ROW_BOX} onPress={onPress}>
      {content}
      <Glyph name="forward" tone="edge" size={18} />
    </Tappable>
  );
}
