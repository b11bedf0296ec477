import type { ReactElement } from 'react';
import { GlyphButton, useNews } from '../../../components';
import { useServices } from '../../../hooks/useServices';

export function CopyButton({ text }: { text: string }): ReactElement {
  const { clipboard } = useServices();
  const tell = useNews();
  const copy = (): void => {
    clipboard.copy(text);
    tell('メモをコピーしました');
  };
  return <GlyphButton glyph="copy" label="メモをコピー" onPress={copy} />;
}
