import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { Body, Group, Page, Row, TabTitle } from '../../components';
import type { TabProps } from '../../navigation/routes';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectPremium } from '../../store/selectors/access';
import { longDate } from '../../wording/formats';
import { DocumentRows } from '../about/DocumentRows';
import { RestorePurchasesRow } from '../premium/components/RestorePurchasesRow';
import { ReminderSettings } from './components/ReminderSettings';
import { StudySettings } from './components/StudySettings';

export function MeScreen({ navigation }: TabProps<'Me'>): ReactElement {
  const { examDate, dailyTargetMin } = useRecord('settings');
  const premium = useAppSelector(selectPremium);
  return (
    <Page>
      <TabTitle title="マイページ" />
      <Body>
        <Row glyph="chart" title="学習分析" onPress={() => navigation.navigate('Analysis')} />
        <Row glyph="plan" title="学習計画" onPress={() => navigation.navigate('Plan')} />
        <Row glyph="memo" title="メモ帳" onPress={() => navigation.navigate('MemoBook')} />
        <Row glyph="bookmark" title="ブックマーク" onPress={() => navigation.navigate('Bookmarks')} />
        <Group title="目標">
          <Row
            title="試験日"
            value={examDate ? longDate(examDate) : '未設定'}
            onPress={() => navigation.navigate('Goal')}
          />
          <Row title="1日の目標" value={`${dailyTargetMin}分`} onPress={() => navigation.navigate('Goal')} />
        </Group>
        <StudySettings />
        <ReminderSettings />
        <Group title="データと購入">
          <Row
            title="バックアップと復元"
            detail="機種変更のときに学習データを移します"
            onPress={() => navigation.navigate('Backup')}
          />
          <Row
            title="プレミアム"
            value={premium ? '利用中' : '未加入'}
            onPress={() => navigation.navigate('Paywall')}
          />
          <RestorePurchasesRow />
        </Group>
        <Group title="このアプリについて">
          <DocumentRows />
          <Row title="オープンソースライセンス" onPress={() => navigation.navigate('Licences')} />
          <Row title="バージョン" value={version} />
        </Group>
      </Body>
    </Page>
  );
}
