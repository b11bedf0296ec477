import fc from 'fast-check';
import { addDays, DAY_MS } from '../../src/study/days';
import { isPremium } from '../../src/study/entitlement';
import { allowanceOf, charge } from '../../src/study/quota';

test('each date has twenty answers of its own, in whatever order the clock visits the dates', () => {
  const dates = fc.array(
    fc.nat(4).map(offset => addDays('2027-01-01', offset)),
    { minLength: 1, maxLength: 150, size: 'max' },
  );
  fc.assert(
    fc.property(dates, answeredOn => {
      const quota = answeredOn.reduce(charge, []);
      for (const date of new Set(answeredOn)) {
        expect(allowanceOf(quota, date, false)).toBe(
          Math.max(0, 20 - answeredOn.filter(other => other === date).length),
        );
        expect(allowanceOf(quota, date, true)).toBe(Infinity);
      }
    }),
  );
});

const monthly = { premium: true, product: 'monthly', expiresAt: 30 * DAY_MS, checkedAt: 0 };

test('a cached subscription stands until three days after it expires', () => {
  expect(isPremium(monthly, 33 * DAY_MS)).toBe(true);
  expect(isPremium(monthly, 33 * DAY_MS + 1)).toBe(false);
});

test('setting the clock back before the last check does not revive a subscription', () => {
  expect(isPremium({ ...monthly, checkedAt: 40 * DAY_MS }, DAY_MS)).toBe(false);
});

test('a lifetime purchase never expires', () => {
  expect(isPremium({ premium: true, product: 'lifetime', checkedAt: 0 }, 100_000 * DAY_MS)).toBe(true);
});
