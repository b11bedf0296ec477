import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, CheckRow, Group, Note, Txt } from '../../../components';
import type { Product } from '../../../data/records';
import { useServices } from '../../../hooks/useServices';
import type { BillingFailure, Offer } from '../../../services';
import { PRODUCT_NAMES } from '../../../wording/labels';
import { OUTCOME_MESSAGES } from '../outcomes';

const PERIODS: Record<Product, { per: string; detail: string }> = {
  monthly: { per: '／月', detail: '1か月ごとに自動更新' },
  yearly: { per: '／年', detail: '1年ごとに自動更新' },
  lifetime: { per: '', detail: '1回のお支払いで無期限' },
};

export const priceOf = ({ product, price }: Offer): string => price + PERIODS[product].per;

export interface OfferList {
  /** Undefined while the store is being asked. */
  loaded?: Offer[] | BillingFailure;
  reload: () => void;
}

export function useOffers(): OfferList {
  const { billing } = useServices();
  const [loaded, setLoaded] = useState<OfferList['loaded']>();
  useEffect(() => {
    if (!loaded) billing.getProducts().then(setLoaded);
  }, [billing, loaded]);
  return { loaded, reload: () => setLoaded(undefined) };
}

interface Props extends OfferList {
  offers: Offer[];
  chosen?: Offer;
  onChoose: (product: Product) => void;
}

export function Offers({ loaded, reload, offers, chosen, onChoose }: Props): ReactElement {
  return (
    <Group title="プラン">
      {!loaded && <Txt tone="muted">価格を読み込んでいます…</Txt>}
      {loaded && offers.length === 0 && (
        <Note isError text={OUTCOME_MESSAGES[loaded === 'offline' ? loaded : 'unavailable']}>
          <ActionButton look="second" label="価格を読み込み直す" onPress={reload} />
        </Note>
      )}
      {offers.length > 0 && (
        <View role="radiogroup" aria-label="プラン">
          {offers.map(offer => (
            <CheckRow
              key={offer.product}
              role="radio"
              title={PRODUCT_NAMES[offer.product]}
              detail={PERIODS[offer.product].detail}
              value={priceOf(offer)}
              checked={offer === chosen}
              onPress={() => onChoose(offer.product)}
            />
          ))}
        </View>
      )}
    </Group>
  );
}
