const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./support/test');
const { TOURS } = require('./support/tours');

const SETUPS = [
  { name: 'light-390', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark-320-largest', colorScheme: 'dark', viewport: { width: 320, height: 640 }, isLargest: true },
];
const MORE_SETUPS = [
  { ...SETUPS[0], name: 'dark-390', colorScheme: 'dark' },
  { ...SETUPS[1], name: 'light-320-largest', colorScheme: 'light' },
];

/** Set to a folder to get a picture of every stop, in all four set-ups. */
const { SCREENSHOTS } = process.env;

/** Text that runs off the side of the screen, and controls too small for a thumb. Links inside text are exempt. */
function findLayoutFaults() {
  const inSideScroller = element =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || inSideScroller(element.parentElement));
  return [
    ...document.querySelectorAll(
      ':is([dir], [role=button], [role=radio], [role=checkbox], [role=switch], input, textarea):not([aria-hidden="true"] *)',
    ),
  ].flatMap(element => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent.slice(0, 30);
    if (width === 0 || getComputedStyle(element).display.startsWith('inline')) return [];
    if ((left < -1 || right > innerWidth + 1) && !inSideScroller(element)) return `clipped: ${name}`;
    return !element.dir && Math.min(width, height) < 43.5 ? `small target: ${name}` : [];
  });
}

async function enlargeText(learner, scenario) {
  if (scenario === 'fresh') await learner.tap('学習を始める');
  await learner.sees('アキザクラ');
  const settings = { ...(await learner.record('settings')), textSize: 'largest', onboarded: scenario !== 'fresh' };
  await learner.overwrite('settings', JSON.stringify(settings));
}

for (const { name, isLargest, ...options } of SCREENSHOTS ? [...SETUPS, ...MORE_SETUPS] : SETUPS) {
  test.describe(name, () => {
    test.use(options);
    for (const [title, { scenario, walk }] of Object.entries(TOURS)) {
      test(`with the network cut, every screen works, fits and is accessible: ${title}`, async ({ learner, page }) => {
        await learner.open(scenario);
        if (isLargest) await enlargeText(learner, scenario);
        await walk(learner, async stop => {
          // Buttons rest for a moment after they appear, and axe passes over disabled ones.
          await page.clock.runFor(500);
          await page.evaluate(() => document.fonts.ready);
          await page.context().setOffline(true);
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${name}/${stop}.png` });
          const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              stop,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(findLayoutFaults), stop).toEqual([]);
        });
      });
    }
  });
}
