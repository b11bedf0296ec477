const base = require('@playwright/test');
const { Learner } = require('./learner');

/** Every test starts on the morning of this day, and fails on a console error or a request that leaves the machine. */
const MORNING = new Date('2027-03-01T10:00:00+09:00');

/** The same questions are drawn on every run. */
function seedRandom() {
  let state = 20271114;
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const test = base.test.extend({
  learner: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('console', message => message.type() === 'error' && faults.push(message.text()));
    await page.route(
      url => url.origin !== baseURL,
      route => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.addInitScript(seedRandom);
    await page.clock.install({ time: MORNING });
    await provide(new Learner(page));
    base.expect(faults).toEqual([]);
  },
});

module.exports = { test, expect: base.expect };
