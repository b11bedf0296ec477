import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, CosmosMark, Note, Page, Txt } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectHasStudied } from '../../store/selectors/progress';
import { JobStatus } from '../backup/JobStatus';
import { describeBackup } from '../backup/messages';
import { useRestore, useSnapshot } from '../backup/useRestore';
import { GoalForm } from '../me/components/GoalForm';

export function OnboardingScreen(): ReactElement {
  const { job, from, fromFile } = useRestore();
  const snapshot = useSnapshot();
  // Onboarding also follows the loss of only the settings. The snapshot is then older than the stored history.
  const hasStudied = useAppSelector(selectHasStudied);
  const welcome = (
    <>
      <View className="gap-2 pb-2 pt-8">
        <CosmosMark size={56} />
        <Txt role="heading" kind="title" className="pt-2">
          アキザクラへようこそ
        </Txt>
        <Txt tone="muted">すきま時間で、行政書士試験に合格する。登録は不要で、通信がなくても使えます。</Txt>
      </View>
      {snapshot && !hasStudied && (
        <Note text={`学習データが見つかりませんが、この端末に自動保存が残っています。\n${describeBackup(snapshot)}`}>
          <ActionButton look="second" label="自動保存から復元" onPress={() => from(snapshot)} />
        </Note>
      )}
    </>
  );
  const notes = (
    <View className="gap-2 pt-2">
      <Txt kind="small" tone="muted">
        問題とテキストは、AIが作成し、別のAIが条文・判例と照合したオリジナルです。法律家の監修は受けていません。
      </Txt>
      <ActionButton look="quiet" glyph="open" label="バックアップから復元" onPress={fromFile} />
    </View>
  );
  return (
    <Page>
      <JobStatus job={job} />
      <GoalForm above={welcome} below={notes} action="学習を始める" />
    </Page>
  );
}
