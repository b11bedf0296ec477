/** What the learner is told of a backup file: what it holds, or why it was refused. */
import { BackupError, type Backup, type BackupPart, type Refusal } from '../../store/backup/format';
import { dayCounts } from '../../study/streak';
import { dateAndTime, grouped } from '../../wording/formats';

const PART_NAMES: Record<BackupPart, string> = {
  version: '形式の番号',
  exportedAt: '作成日時',
  settings: '設定',
  filter: '演習の条件',
  plan: '学習計画',
  planDays: '学習計画',
  practice: '中断している演習',
  quick: '中断している一問一答',
  mock: '中断している模試',
  mockRemainingSec: '模試の残り時間',
  mockResults: '模試の結果',
  memoDrafts: '書きかけのメモ',
  memos: 'メモ',
  attempts: '解答履歴',
  sessions: '演習の記録',
  cards: '復習の予定',
  quickCards: '一問一答の復習予定',
  mistakes: '間違いノート',
  bookmarks: 'ブックマーク',
  days: '学習時間',
};

const CAUSES: Record<Exclude<Refusal, 'badValue'>, string> = {
  tooLarge: 'ファイルが大きすぎます（上限は128MBです）。',
  empty: 'ファイルが空です。',
  notUtf8: '文字コードがUTF-8ではないため、読めない文字があります。UTF-8で保存し直してください。',
  notJson: 'バックアップファイルではありません（JSON形式として読めません）。',
  cutShort: 'ファイルが途中で切れているか、壊れています。',
  otherApp: 'アキザクラのバックアップではありません。',
  newerVersion: '新しいバージョンのアプリで作られたファイルです。アプリを更新してください。',
};

const UNCHANGED = 'いまのデータは変更していません。';

export function explainRefusal(error: unknown): string {
  if (!(error instanceof BackupError))
    return `ファイルを読み込めませんでした。バックアップファイルかどうかを確かめてください。${UNCHANGED}`;
  const { refusal, part, row } = error;
  if (refusal !== 'badValue') return CAUSES[refusal] + UNCHANGED;
  return `ファイルの「${part && PART_NAMES[part]}」${row ? `の${grouped(row)}件目` : ''}に、正しくない値、または足りない項目があります。${UNCHANGED}`;
}

export const explainFailedRestore = (): string =>
  `データを書き込めませんでした。端末の空き容量を確かめてください。${UNCHANGED}`;

export function describeBackup({ exportedAt, data }: Backup): string {
  const counts = [
    `解答 ${grouped(data.attempts.length)}件`,
    `メモ ${grouped(data.memos.length)}件`,
    `ブックマーク ${grouped(data.bookmarks.length)}件`,
    `学習した日 ${grouped(data.days.filter(dayCounts).length)}日`,
  ];
  return `${dateAndTime(exportedAt)}に作成\n${counts.join('、')}`;
}
