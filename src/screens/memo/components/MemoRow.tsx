import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphButton, Prose, Tappable, Txt } from '../../../components';
import type { Memo } from '../../../data/records';
import { useToday } from '../../../store/hooks';
import { dayOf } from '../../../study/days';
import { snippetOf } from '../../../study/search';
import { nearDate } from '../../../wording/formats';
import { useDeleteMemo } from '../useDeleteMemo';
import { useMemoSource } from '../useMemoSource';
import { CopyButton } from './CopyButton';

export function MemoRow({ memo, words }: { memo: Memo; words: readonly string[] }): ReactElement {
  const { id, sourceType, sourceId, text, updatedAt } = memo;
  const navigation = useNavigation();
  const today = useToday();
  const source = useMemoSource(memo);
  const confirmDelete = useDeleteMemo();
  return (
    <View className="border-b border-line">
      <Tappable
        className="gap-1 pt-3.5"
        onPress={() => navigation.navigate('MemoEditor', { id, sourceType, sourceId })}
      >
        <Txt kind="small" tone="muted" bold>
          {source.name}
        </Txt>
        <Prose text={snippetOf(text.replace(/\s*\n\s*/g, ' '), words)} words={words} />
      </Tappable>
      <View className="-mr-3 flex-row items-center">
        <Txt kind="small" tone="muted" className="flex-1">
          {nearDate(dayOf(updatedAt), today)}
        </Txt>
        {source.open && (
          <GlyphButton
            glyph="textbook"
            label={sourceType === 'unit' ? '元のテキストを開く' : '元の問題を開く'}
            onPress={source.open}
          />
        )}
        <CopyButton text={text} />
        <GlyphButton glyph="discard" label="メモを削除" onPress={() => confirmDelete(memo)} />
      </View>
    </View>
  );
}
