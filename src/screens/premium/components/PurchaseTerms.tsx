import type { ReactElement } from 'react';
import { Group, Txt } from '../../../components';

export const PURCHASE_TERMS = [
  '料金は、購入を確定したときにストアのアカウントに請求されます。プレミアムは購入後すぐに利用できます。',
  '月額プランと年額プランは、期間が終わる24時間前までに解約しない限り、同じ期間で自動更新され、更新ごとに料金がかかります。',
  '解約は、ストアの定期購入の管理画面でいつでもできます。解約後も、支払済みの期間の終わりまで利用できます。アプリを削除しても解約にはなりません。',
  '買い切りに更新はありません。購入後の返金は、各ストアの定めによります。',
];

export function PurchaseTerms(): ReactElement {
  return (
    <Group title="お支払いと解約">
      {PURCHASE_TERMS.map(term => (
        <Txt key={term} kind="small" tone="muted" className="pb-2">
          {term}
        </Txt>
      ))}
    </Group>
  );
}
