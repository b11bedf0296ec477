import type { PurchaseOutcome } from '../../store/actions/premium';

export const OUTCOME_MESSAGES: Record<PurchaseOutcome, string> = {
  premium: 'プレミアムを利用できます',
  notOwned:
    '有効な購入は見つかりませんでした。プランの期間が終わっていないか、購入したときと同じアカウントかを、ストアで確かめてください。',
  cancelled: '手続きをキャンセルしました。料金はかかっていません。',
  pending: 'お支払いの完了か承認を待っています。完了すると、自動でプレミアムになります。',
  offline: 'インターネット接続が必要です。接続してから、もう一度お試しください。',
  unavailable:
    'いまはストアで購入できません。ストアにサインインしているか、購入が制限されていないかを確かめてください。',
  unknown:
    'ストアから結果を受け取れませんでした。お支払いが済んでいる場合は、しばらくしてから「購入を復元」をお試しください。',
};
