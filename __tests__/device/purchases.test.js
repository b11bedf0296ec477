import fc from 'fast-check';
import * as v from 'valibot';
import { Entitlement } from '../../src/data/records';
import { judgeOwnership, PRODUCT_IDS } from '../../src/services/device/purchases';

const at = day => Date.parse(`${day}T03:00:00Z`);
const NOW = at('2027-03-10');
const DAY = 86_400_000;
const FREE = { premium: false };

const bought = (product, facts) => ({
  productId: PRODUCT_IDS[product],
  token: product,
  purchasedAt: at('2027-03-01'),
  isCurrent: true,
  isAcknowledged: true,
  ...facts,
});
const online = (...purchases) => judgeOwnership(purchases, true, NOW);
const offline = (...purchases) => judgeOwnership(purchases, false, NOW);

describe('who is premium', () => {
  test('lifetime wins over a subscription and never expires', () => {
    expect(online(bought('yearly'), bought('lifetime'))).toStrictEqual({ premium: true, product: 'lifetime' });
  });

  test('of two subscriptions, the one that runs longer is named', () => {
    expect(online(bought('monthly'), bought('yearly'))).toEqual({
      premium: true,
      product: 'yearly',
      expiresAt: at('2028-03-01'),
    });
  });

  test.each([
    ['pending', { isPending: true }],
    ['suspended', { isSuspended: true }],
    ['refunded', { isRevoked: true }],
    ['replaced by an upgrade', { isUpgraded: true }],
    ['in the past', { isCurrent: false }],
    ['of a product we do not know', { productId: 'other' }],
  ])('a purchase that is %s grants nothing', (_state, facts) => {
    expect(online(bought('monthly', facts))).toEqual(FREE);
  });

  test('an empty list ends premium online and says nothing offline', () => {
    expect(online()).toEqual(FREE);
    expect(offline()).toBe('unknown');
  });

  test('a purchase in the offline cache is premium', () => {
    expect(offline(bought('monthly'))).toMatchObject({ premium: true });
  });

  test('offline, a lapsed subscription may have renewed unseen', () => {
    expect(offline(bought('monthly', { isCurrent: false, expiresAt: NOW - DAY }))).toBe('unknown');
  });

  test('offline, a refund ends premium unless something was bought after it', () => {
    const refunded = bought('lifetime', { isCurrent: false, isRevoked: true, purchasedAt: at('2027-01-01') });
    expect(offline(refunded)).toEqual(FREE);
    expect(offline(refunded, bought('monthly', { isCurrent: false }))).toBe('unknown');
  });
});

describe('the expiry on the App Store', () => {
  test('is the store’s, in whole milliseconds', () => {
    expect(online(bought('monthly', { expiresAt: NOW + DAY + 0.25 })).expiresAt).toBe(NOW + DAY + 1);
  });

  test('is the end of billing grace when there is one', () => {
    const purchase = bought('monthly', { expiresAt: NOW - DAY, graceEndsAt: NOW + 15 * DAY });
    expect(online(purchase).expiresAt).toBe(NOW + 15 * DAY);
  });

  test('is never before the check that found the subscription listed', () => {
    expect(online(bought('monthly', { expiresAt: NOW - 10 * DAY }))).toMatchObject({ premium: true, expiresAt: NOW });
  });
});

describe('the estimated expiry on Play', () => {
  test.each([
    ['monthly', '2027-03-01', '2027-03-10', '2027-04-01'],
    ['monthly', '2025-06-15', '2027-03-10', '2027-03-15'],
    ['monthly', '2027-02-10', '2027-03-10', '2027-04-10'],
    ['monthly', '2027-01-31', '2027-02-10', '2027-02-28'],
    ['monthly', '2027-01-31', '2027-03-10', '2027-03-31'],
    ['monthly', '2027-03-01', '2020-01-01', '2027-04-01'],
    ['yearly', '2025-12-01', '2027-03-10', '2027-12-01'],
    ['yearly', '2028-02-29', '2028-03-10', '2029-02-28'],
  ])('of a %s plan bought on %s and checked on %s is %s', (product, boughtOn, checkedOn, expiry) => {
    const purchases = [bought(product, { purchasedAt: at(boughtOn) })];
    expect(judgeOwnership(purchases, true, at(checkedOn)).expiresAt).toBe(at(expiry));
  });

  test('always lies within one period after the check, and makes a valid record', () => {
    const instant = fc.integer({ min: at('2027-01-01'), max: at('2040-01-01') });
    fc.assert(
      fc.property(instant, instant, fc.constantFrom(['monthly', 31], ['yearly', 366]), (a, b, [product, days]) => {
        const checkedAt = Math.max(a, b);
        const ownership = judgeOwnership([bought(product, { purchasedAt: Math.min(a, b) })], true, checkedAt);
        expect(ownership.expiresAt).toBeGreaterThan(checkedAt);
        expect(ownership.expiresAt).toBeLessThanOrEqual(checkedAt + days * DAY);
        expect(v.is(Entitlement, { ...ownership, checkedAt })).toBe(true);
      }),
    );
  });
});
