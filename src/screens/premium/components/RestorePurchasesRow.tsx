import type { ReactElement } from 'react';
import { Row } from '../../../components';
import { restorePurchases } from '../../../store/actions/premium';
import { useStoreRequest } from '../useStoreRequest';

export function RestorePurchasesRow(): ReactElement {
  const { isBusy, note, send } = useStoreRequest();
  return (
    <>
      <Row title="購入を復元" value={isBusy ? '確認中…' : undefined} onPress={() => send(restorePurchases())} />
      {note}
    </>
  );
}
