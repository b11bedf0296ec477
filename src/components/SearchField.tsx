import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BareInput } from './Field';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, query, onChange, onFocus }: Props): ReactElement {
  const [clearings, setClearings] = useState(0);
  const clear = (): void => {
    setClearings(clearings + 1);
    onChange('');
  };
  return (
    <View className="mx-gutter my-2 flex-row items-center gap-1 rounded-button bg-wash pl-3">
      <Glyph name="search" size={18} />
      <BareInput
        key={clearings}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-target min-w-0 flex-1 px-1"
        onChangeText={onChange}
        onFocus={onFocus}
      />
      {query ? <GlyphButton glyph="close" label="検索語を消す" onPress={clear} /> : null}
    </View>
  );
}
