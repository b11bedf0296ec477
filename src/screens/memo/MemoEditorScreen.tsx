import { valibotResolver } from '@hookform/resolvers/valibot';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { ActionButton, Footer, FormField, Page, Row, TopBar, useAsk, useNews } from '../../components';
import { lengthOf, MEMO_LIMIT } from '../../data/records';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { isDraftOf, saveMemo, setMemoDraft } from '../../store/actions/memos';
import { useAppStore } from '../../store/hooks';
import { memoTextOf, typedMemo } from '../../study/typedInput';
import { CopyButton } from './components/CopyButton';
import { useDeleteMemo } from './useDeleteMemo';
import { useMemoSource } from './useMemoSource';

const resolver = valibotResolver(v.object({ text: typedMemo }));

export function MemoEditorScreen({ navigation, route: { params: target } }: StackProps<'MemoEditor'>): ReactElement {
  const { dispatch, getState } = useAppStore();
  const ask = useAsk();
  const tell = useNews();
  const confirmDelete = useDeleteMemo();
  const source = useMemoSource(target);
  useStudyTime('reading');

  const [memo] = useState(() => (target.id === undefined ? undefined : getState().records.memos.find(target.id)));
  const [draft] = useState(() => getState().records.memoDrafts.find(held => isDraftOf(target, held)));
  const { control, handleSubmit, watch } = useForm({
    resolver,
    defaultValues: { text: draft?.text ?? memo?.text ?? '' },
  });
  const text = watch('text');
  const [isDone, setDone] = useState(false);
  const isUnsaved = !isDone && memoTextOf(text) !== (memo?.text ?? '');

  useEffect(() => {
    if (isDone) navigation.goBack();
    else dispatch(setMemoDraft(target, isUnsaved ? text : undefined));
  }, [dispatch, isDone, isUnsaved, navigation, target, text]);

  const save = handleSubmit(values => {
    if (!dispatch(saveMemo(target, values.text))) return;
    tell('メモを保存しました');
    setDone(true);
  });

  usePreventRemove(isUnsaved, ({ data }) => {
    const discard = (): void => {
      dispatch(setMemoDraft(target));
      navigation.dispatch(data.action);
    };
    ask({
      title: 'メモを保存しますか？',
      text: '保存せずに閉じると、書いた内容は消えます。',
      choices: [
        { label: '保存して閉じる', onPress: save },
        { label: '保存せずに閉じる', look: 'harmful', onPress: discard },
      ],
      dismiss: '編集を続ける',
    });
  });

  return (
    <Page>
      <TopBar title={memo ? 'メモを編集' : 'メモを書く'}>{text ? <CopyButton text={text} /> : null}</TopBar>

      <View className="flex-1 gap-3 px-gutter pb-3">
        <Row glyph="textbook" title={source.name} />
        <FormField
          control={control}
          name="text"
          label="メモの内容"
          placeholder="覚えておきたいこと、間違えた理由など"
          multiline
          autoFocus={!memo}
          fills
          counter={{ length: lengthOf(memoTextOf(text)), limit: MEMO_LIMIT }}
        />
      </View>

      <Footer>
        <View className="flex-row gap-2">
          {memo && (
            <ActionButton grow look="harmful" label="削除" onPress={() => confirmDelete(memo, () => setDone(true))} />
          )}
          <ActionButton grow label="保存" onPress={save} />
        </View>
      </Footer>
    </Page>
  );
}
