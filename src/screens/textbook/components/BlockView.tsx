import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Aside, Prose, Txt } from '../../../components';
import type { Block } from '../../../data/markdown';
import { TableRow } from './TableRow';

/** Draws one block of a unit, with `words` highlighted. */
export const BlockView = memo(({ block, words }: { block: Block; words: readonly string[] }): ReactElement => {
  switch (block.kind) {
    case 'heading':
      return block.level === 2 ? (
        <View className="border-b border-line pb-2 pt-8">
          <Prose rich role="heading" kind="title" text={block.text} words={words} />
        </View>
      ) : (
        <Prose rich role="heading" kind="heading" className="pt-6" text={block.text} words={words} />
      );
    case 'paragraph':
      return <Prose rich className="pt-3" text={block.text} words={words} />;
    case 'item':
      return (
        <View className="flex-row gap-1 pt-2">
          <Txt kind="reading" tone="muted" bold className="min-w-4 text-center">
            {block.marker}
          </Txt>
          <Prose rich className="flex-1" text={block.text} words={words} />
        </View>
      );
    case 'quote':
      return (
        <View className="pt-4">
          <Aside text={block.text} words={words} />
        </View>
      );
    case 'row':
      return <TableRow table={block.table} cells={block.cells} words={words} />;
  }
});
