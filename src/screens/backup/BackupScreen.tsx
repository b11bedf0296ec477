import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Body, Group, Page, TopBar, Txt, useNews } from '../../components';
import { exportBackup } from '../../store/actions/backup';
import { useAppDispatch } from '../../store/hooks';
import { JobStatus } from './JobStatus';
import { useRestore } from './useRestore';

export function BackupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const tell = useNews();
  const { job, fromFile } = useRestore();
  const isBusy = job.running !== undefined;
  const backUp = (to: 'share' | 'save'): Promise<void> =>
    job.run(
      'バックアップを作っています',
      async progress => {
        // The share sheet says only that a target was chosen, so nothing is claimed for it.
        if ((await dispatch(exportBackup(to, progress))) === 'done' && to === 'save')
          tell('バックアップを保存しました');
      },
      () => 'バックアップを書き出せませんでした。端末の空き容量と保存先を確かめて、もう一度お試しください。',
    );

  return (
    <Page>
      <TopBar title="バックアップと復元" />
      <Body>
        <Txt tone="muted" className="pt-4">
          学習データはこの端末の中だけにあります。機種変更やアプリの削除の前に、バックアップを作ってください。
        </Txt>
        <Group title="バックアップ">
          <View className="gap-2">
            <Txt className="pb-1">解答履歴、復習の予定、メモ、設定などを1つのファイルに書き出します。</Txt>
            <ActionButton glyph="share" label="バックアップを送る" disabled={isBusy} onPress={() => backUp('share')} />
            <ActionButton
              look="second"
              glyph="save"
              label="端末に保存"
              disabled={isBusy}
              onPress={() => backUp('save')}
            />
          </View>
        </Group>
        <Group title="復元">
          <View className="gap-2">
            <Txt className="pb-1">
              ファイルの内容を確かめてから、この端末のデータを置き換えます。プレミアムは、マイページの「購入を復元」で引き継げます。
            </Txt>
            <ActionButton look="second" glyph="open" label="ファイルから復元" disabled={isBusy} onPress={fromFile} />
          </View>
        </Group>
      </Body>
      <JobStatus job={job} />
    </Page>
  );
}
