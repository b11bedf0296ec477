import { useState, type ReactElement } from 'react';
import { ActionButton, Body, Footer, Note, Page, Row, TopBar, Txt } from '../../../components';
import { bank } from '../../../data/bank';
import type { Product } from '../../../data/records';
import { useServices } from '../../../hooks/useServices';
import { buy } from '../../../store/actions/premium';
import { useAppSelector, useRecord } from '../../../store/hooks';
import { selectPremium } from '../../../store/selectors/access';
import { FREE_QUESTIONS } from '../../../study/quota';
import { PRODUCT_NAMES } from '../../../wording/labels';
import { DocumentRows } from '../../about/DocumentRows';
import { useStoreRequest } from '../useStoreRequest';
import { Offers, priceOf, useOffers } from './Offers';
import { PurchaseTerms } from './PurchaseTerms';
import { RestorePurchasesRow } from './RestorePurchasesRow';

const HEADLINES = {
  quota: `今日の無料分${FREE_QUESTIONS}問を解き終えました`,
  mock: '模擬試験はプレミアムの機能です',
  none: '解きたいだけ、解けるように',
};

interface Props {
  reason?: keyof typeof HEADLINES;
  onBought?: () => void;
}

/** A subscriber is never offered a second subscription, since both could be billed. */
export function Paywall({ reason = 'none', onBought }: Props): ReactElement {
  const { billing } = useServices();
  const premium = useAppSelector(selectPremium);
  const { product: held } = useRecord('entitlement');
  const list = useOffers();
  const { isBusy, note, send } = useStoreRequest();
  const [wanted, setWanted] = useState<Product>('yearly');

  const isSubscriber = premium && held !== 'lifetime';
  const canBuy = !premium || isSubscriber;
  const offers = (Array.isArray(list.loaded) ? list.loaded : []).filter(
    ({ product }) => !premium || product === 'lifetime',
  );
  const chosen = offers.find(({ product }) => product === wanted) ?? offers.at(0);

  return (
    <Page>
      <TopBar title="プレミアム" />
      <Body>
        <Txt role="heading" kind="title" className="pb-2 pt-4">
          {premium ? `${held ? PRODUCT_NAMES[held] : 'プレミアム'}を利用中です` : HEADLINES[reason]}
        </Txt>
        {!premium && (
          <Txt tone="muted">{`${reason === 'quota' ? '明日になると、また無料で解けます。' : ''}解説、テキスト、一問一答、メモ、分析は、無料のまま使えます。`}</Txt>
        )}
        <Row glyph="practice" title="演習と復習が無制限" detail={`無料では1日${FREE_QUESTIONS}問まで`} />
        <Row
          glyph="mock"
          title={`模擬試験${bank.mockSets.all().length}回分`}
          detail="60問・3時間。合格基準で判定します"
        />
        {isSubscriber && (
          <Note text="解約はストアで行います。買い切りを購入しても、いまのプランは自動では解約されません。二重に支払わないよう、ストアで解約してください。">
            <ActionButton look="second" label="ストアでプランを管理" onPress={billing.openSubscriptions} />
          </Note>
        )}
        {canBuy && <Offers {...list} offers={offers} chosen={chosen} onChoose={setWanted} />}
        <PurchaseTerms />
        {!isSubscriber && <Row title="ストアで定期購入を確認" onPress={billing.openSubscriptions} />}
        <RestorePurchasesRow />
        <DocumentRows />
      </Body>
      {canBuy && chosen && (
        <Footer>
          {note}
          <ActionButton
            look={isSubscriber ? 'second' : 'main'}
            label={isBusy ? 'ストアで手続き中…' : `${priceOf(chosen)}で購入する`}
            disabled={isBusy}
            onPress={async () => (await send(buy(chosen.product))) && !isSubscriber && onBought?.()}
          />
        </Footer>
      )}
    </Page>
  );
}
