import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Body, Group, Page, TopBar, Txt, useNews } from '../../components';
import { keepReadable } from '../../store/actions/backup';
import { useAppDispatch } from '../../store/hooks';
import { JobStatus } from './JobStatus';
import { describeBackup, explainFailedRestore } from './messages';
import { useRestore, useSnapshot } from './useRestore';

/** Shown whenever a stored record is found missing or unreadable. */
export function RecoveryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const tell = useNews();
  const { job, from, fromFile } = useRestore();
  const snapshot = useSnapshot();
  const isBusy = job.running !== undefined;
  const goOn = (): Promise<void> =>
    job.run(
      'データを整理しています',
      progress => dispatch(keepReadable(progress)).then(() => tell('読み込めたデータで続けます')),
      explainFailedRestore,
    );

  return (
    <Page>
      <TopBar title="データの復旧" />
      <Body>
        <Txt role="alert" kind="heading" className="pb-2 pt-4">
          学習データの一部を読み込めませんでした
        </Txt>
        <Txt>読み込めない部分には手を付けていません。どのデータで続けるかを選んでください。</Txt>
        <Group title="自動保存されたデータ">
          {snapshot ? (
            <View className="gap-2">
              <Txt>{describeBackup(snapshot)}</Txt>
              <Txt kind="small" tone="muted">
                この日時より後の学習は含まれません。
              </Txt>
              <ActionButton label="自動保存から復元" disabled={isBusy} onPress={() => from(snapshot)} />
            </View>
          ) : (
            <Txt tone="muted">{snapshot === null ? '使える自動保存はありません。' : '自動保存を探しています…'}</Txt>
          )}
        </Group>
        <Group title="ほかの方法">
          <View className="gap-2">
            <ActionButton look="second" label="読み込めたデータで続ける" disabled={isBusy} onPress={goOn} />
            <ActionButton look="second" label="ファイルから復元" disabled={isBusy} onPress={fromFile} />
          </View>
        </Group>
      </Body>
      <JobStatus job={job} />
    </Page>
  );
}
