import { useEffect, useState } from 'react';
import { useAsk, useNews } from '../../components';
import { useJob, type Job } from '../../hooks/useJob';
import { findSnapshot, pickBackup, restore } from '../../store/actions/backup';
import type { Backup } from '../../store/backup/format';
import { useAppDispatch } from '../../store/hooks';
import { describeBackup, explainFailedRestore, explainRefusal } from './messages';

interface Restore {
  job: Job;
  fromFile: () => void;
  from: (backup: Backup) => void;
}

/** Validates, shows the backup's date and counts, and replaces everything once the learner confirms. */
export function useRestore(): Restore {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const tell = useNews();
  const job = useJob();

  const from = (backup: Backup): void => {
    const replace = (): Promise<void> =>
      job.run(
        '復元しています',
        progress => dispatch(restore(backup.data, progress)).then(() => tell('学習データを復元しました')),
        explainFailedRestore,
      );
    ask({
      title: 'このデータで復元しますか？',
      text: `${describeBackup(backup)}\n\nこの端末の学習データは、すべてこの内容に置き換わります。`,
      choices: [{ label: '置き換えて復元する', look: 'harmful', onPress: replace }],
    });
  };
  const fromFile = (): Promise<void> =>
    job.run(
      'ファイルを確認しています',
      progress => dispatch(pickBackup(progress)).then(backup => backup && from(backup)),
      explainRefusal,
    );

  return { job, fromFile, from };
}

/** The last good snapshot: undefined while it is being looked for, and null if there is none. */
export function useSnapshot(): Backup | null | undefined {
  const dispatch = useAppDispatch();
  const [snapshot, setSnapshot] = useState<Backup | null>();
  useEffect(() => {
    dispatch(findSnapshot()).then(found => setSnapshot(found ?? null));
  }, [dispatch]);
  return snapshot;
}
