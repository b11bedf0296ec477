import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

interface Props {
  glyph: GlyphName;
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ glyph, title, text, action }: Props): ReactElement {
  return (
    <View className="items-center gap-2 px-2 py-10">
      <Glyph name={glyph} tone="edge" size={36} />
      <Txt role="heading" kind="heading" className="pt-2 text-center">
        {title}
      </Txt>
      <Txt tone="muted" className="text-center">
        {text}
      </Txt>
      {action && (
        <View className="min-w-[60%] pt-3">
          <ActionButton look="second" {...action} />
        </View>
      )}
    </View>
  );
}
