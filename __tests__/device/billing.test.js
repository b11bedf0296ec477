import { Linking, Platform } from 'react-native';
import { billing } from '../../src/services/device/billing';
import store from '../../src/services/device/specs/NativeBilling';

jest.mock('../../src/services/device/specs/NativeBilling', () => ({}));

const LIFETIME = { premium: true, product: 'lifetime' };

const bought = (product, facts) => ({
  productId: `app.akizakura.premium.${product}`,
  token: `${product}-token`,
  purchasedAt: Date.now(),
  isCurrent: true,
  isAcknowledged: false,
  ...facts,
});
const storeError = code => Object.assign(new Error('from the store'), { code });
const acknowledged = () => store.acknowledge.mock.calls.flat();

beforeEach(() => {
  Object.assign(store, {
    isOnline: jest.fn(async () => true),
    getPrice: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(async () => []),
    acknowledge: jest.fn(async () => {}),
    syncAccount: jest.fn(async () => {}),
    onPurchasesChanged: jest.fn(),
  });
});

describe('prices', () => {
  test('three products come back as the store words them, and only lifetime is not a subscription', async () => {
    ['¥480', '¥3,800', '$49.99'].forEach(price => store.getPrice.mockResolvedValueOnce(price));
    expect(await billing.getProducts()).toEqual([
      { product: 'monthly', price: '¥480' },
      { product: 'yearly', price: '¥3,800' },
      { product: 'lifetime', price: '$49.99' },
    ]);
    expect(store.getPrice.mock.calls).toEqual([
      ['app.akizakura.premium.monthly', true],
      ['app.akizakura.premium.yearly', true],
      ['app.akizakura.premium.lifetime', false],
    ]);
  });

  test('a product that is not on sale is left out', async () => {
    store.getPrice.mockResolvedValue('¥480').mockRejectedValueOnce(storeError('play.4'));
    expect((await billing.getProducts()).map(({ product }) => product)).toEqual(['yearly', 'lifetime']);
  });

  test('with no product at all the store is unavailable, or the phone is offline', async () => {
    store.getPrice.mockRejectedValue(storeError('storekit.productUnavailable'));
    expect(await billing.getProducts()).toBe('unavailable');
    store.isOnline.mockResolvedValue(false);
    expect(await billing.getProducts()).toBe('offline');
  });
});

describe('buying', () => {
  test('a purchase grants premium and is acknowledged once', async () => {
    store.purchase.mockResolvedValue([bought('lifetime')]);
    store.getPurchases.mockResolvedValue([bought('lifetime')]);
    expect(await billing.buy('lifetime')).toEqual(LIFETIME);
    expect(store.purchase).toHaveBeenCalledWith('app.akizakura.premium.lifetime', false);
    expect(acknowledged()).toEqual(['lifetime-token']);
  });

  test('a purchase stands when listing and acknowledging both fail after it', async () => {
    store.purchase.mockResolvedValue([bought('yearly')]);
    store.getPurchases.mockRejectedValue(storeError('play.6'));
    store.acknowledge.mockRejectedValue(storeError('play.12'));
    expect(await billing.buy('yearly')).toMatchObject({ premium: true, product: 'yearly' });
  });

  test('offline, no sheet opens', async () => {
    store.isOnline.mockResolvedValue(false);
    expect(await billing.buy('monthly')).toBe('offline');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test.each([
    ['play.1', 'cancelled'],
    ['play.2', 'offline'],
    ['play.12', 'offline'],
    ['play.-2', 'unavailable'],
    ['play.3', 'unavailable'],
    ['play.4', 'unavailable'],
    ['play.-1', 'unknown'],
    ['play.6', 'unknown'],
    ['storekit.userCancelled', 'cancelled'],
    ['storekit.pending', 'pending'],
    ['storekit.networkError', 'offline'],
    ['storekit.notAvailableInStorefront', 'unavailable'],
    ['storekit.purchaseNotAllowed', 'unavailable'],
    ['storekit.unverified', 'unknown'],
    [undefined, 'unknown'],
  ])('the code %s ends as %s', async (code, outcome) => {
    store.purchase.mockRejectedValue(storeError(code));
    expect(await billing.buy('monthly')).toBe(outcome);
  });

  test.each([
    ['play.6', 'offline'],
    ['play.1', 'cancelled'],
    ['storekit.pending', 'pending'],
  ])('when the connection drops on the sheet, %s ends as %s', async (code, outcome) => {
    store.isOnline.mockResolvedValueOnce(true).mockResolvedValue(false);
    store.purchase.mockRejectedValue(storeError(code));
    expect(await billing.buy('monthly')).toBe(outcome);
  });

  test('a subscriber’s unpaid lifetime purchase is pending, and is not acknowledged', async () => {
    store.purchase.mockResolvedValue([bought('lifetime', { isPending: true })]);
    store.getPurchases.mockResolvedValue([bought('monthly', { isAcknowledged: true })]);
    expect(await billing.buy('lifetime')).toBe('pending');
    expect(acknowledged()).toEqual([]);
  });

  test('a product that is already owned is found in the list', async () => {
    store.purchase.mockRejectedValue(storeError('play.7'));
    store.getPurchases.mockResolvedValue([bought('lifetime')]);
    expect(await billing.buy('lifetime')).toEqual(LIFETIME);
  });

  test('an expired transaction handed back as a purchase grants nothing, and is finished for the next try', async () => {
    store.purchase.mockResolvedValue([bought('monthly', { expiresAt: Date.now() - 1 })]);
    expect(await billing.buy('monthly')).toBe('unknown');
    expect(acknowledged()).toEqual(['monthly-token']);
  });
});

describe('restoring', () => {
  test('purchases are listed after the account is synced', async () => {
    store.syncAccount.mockImplementation(async () => store.getPurchases.mockResolvedValue([bought('lifetime')]));
    expect(await billing.restore()).toEqual(LIFETIME);
  });

  test('an account with no purchase is not premium', async () => {
    expect(await billing.restore()).toEqual({ premium: false });
  });

  test('an unpaid purchase is pending unless another grants premium', async () => {
    const unpaid = bought('lifetime', { isPending: true });
    store.getPurchases.mockResolvedValueOnce([unpaid]).mockResolvedValueOnce([unpaid, bought('monthly')]);
    expect(await billing.restore()).toBe('pending');
    expect(await billing.restore()).toMatchObject({ premium: true, product: 'monthly' });
  });

  test('closing the sign-in is a cancel', async () => {
    store.syncAccount.mockRejectedValue(storeError('storekit.userCancelled'));
    expect(await billing.restore()).toBe('cancelled');
  });

  test('offline, nobody is asked to sign in', async () => {
    store.isOnline.mockResolvedValue(false);
    expect(await billing.restore()).toBe('offline');
    expect(store.syncAccount).not.toHaveBeenCalled();
  });
});

describe('the check at each start', () => {
  test('a payment completed while the app was closed is granted and acknowledged, with no sign-in', async () => {
    store.getPurchases.mockResolvedValue([bought('lifetime'), bought('monthly', { isAcknowledged: true })]);
    expect(await billing.getEntitlement()).toEqual(LIFETIME);
    expect(acknowledged()).toEqual(['lifetime-token']);
    expect(store.syncAccount).not.toHaveBeenCalled();
  });

  test('a product that this version cannot grant is not acknowledged', async () => {
    store.getPurchases.mockResolvedValue([bought('weekly')]);
    expect(await billing.getEntitlement()).toEqual({ premium: false });
    expect(acknowledged()).toEqual([]);
  });

  test('a store that fails is unknown, not a loss of premium', async () => {
    store.getPurchases.mockRejectedValue(storeError('play.3'));
    expect(await billing.getEntitlement()).toBe('unknown');
  });

  test('an empty list is unknown when the phone is offline or cannot tell', async () => {
    store.isOnline.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('no answer'));
    expect(await billing.getEntitlement()).toBe('unknown');
    expect(await billing.getEntitlement()).toBe('unknown');
  });

  test('a slow check from before a purchase cannot take it back', async () => {
    let answer;
    store.getPurchases.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
    const check = billing.getEntitlement();
    store.purchase.mockResolvedValue([bought('lifetime')]);
    expect(await billing.buy('lifetime')).toEqual(LIFETIME);
    answer([]);
    expect(await check).toBe('unknown');
  });
});

test('changes in the store are heard until the listener stops', () => {
  const listeners = new Set();
  store.onPurchasesChanged.mockImplementation(each => {
    listeners.add(each);
    return { remove: () => listeners.delete(each) };
  });
  const listener = jest.fn();
  const stop = billing.onChange(listener);
  listeners.forEach(each => each());
  stop();
  listeners.forEach(each => each());
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('on %s, subscriptions are managed at %s', (os, url) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  billing.openSubscriptions();
  platform.restore();
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
