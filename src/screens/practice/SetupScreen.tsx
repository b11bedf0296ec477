import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ActionButton, Body, Footer, Page, TabTitle, Txt } from '../../components';
import type { Filter } from '../../data/records';
import { usePractice } from '../../hooks/usePractice';
import { rememberFilter } from '../../store/actions/preferences';
import { useAppDispatch, useAppSelector, useRecord } from '../../store/hooks';
import { selectAllowance, selectOffered } from '../../store/selectors/access';
import { selectAnsweredIds, selectBookmarkedIds } from '../../store/selectors/practice';
import { matching } from '../../study/selection';
import { grouped } from '../../wording/formats';
import { FilterFields } from './components/FilterFields';

export function SetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const practice = usePractice();
  const offered = useAppSelector(selectOffered);
  const answered = useAppSelector(selectAnsweredIds);
  const bookmarked = new Set(useAppSelector(selectBookmarkedIds));
  const allowance = useAppSelector(selectAllowance);
  const { watch, setValue, subscribe } = useForm<Filter>({ defaultValues: useRecord('filter') });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => dispatch(rememberFilter({ ...values })) }),
    [dispatch, subscribe],
  );

  const filter = watch();
  const matches = matching(offered, filter, answered, bookmarked);
  return (
    <Page>
      <TabTitle title="演習" />
      <Body>
        <FilterFields filter={filter} onChange={setValue} />
      </Body>
      <Footer>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Txt kind="small" bold>
            {matches.length ? `該当 ${grouped(matches.length)}問` : '該当する問題がありません。条件を広げてください。'}
          </Txt>
          {allowance < Infinity && matches.length > 0 && (
            <Txt kind="small" tone="muted">{`今日の無料分 残り${allowance}問`}</Txt>
          )}
        </View>
        <ActionButton label="演習を始める" disabled={matches.length === 0} onPress={() => practice.drawFrom(matches)} />
      </Footer>
    </Page>
  );
}
