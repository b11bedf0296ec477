import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components';
import type { StackProps } from '../../navigation/routes';
import { GoalForm } from './components/GoalForm';

export function GoalScreen({ navigation }: StackProps<'Goal'>): ReactElement {
  return (
    <Page>
      <TopBar title="試験日と目標" />
      <GoalForm action="保存" onSaved={navigation.goBack} />
    </Page>
  );
}
