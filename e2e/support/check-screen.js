import { readFileSync } from 'node:fs';
import { desk, expect, phone } from './fixtures.js';

const axeSource = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Text that sticks out of the screen or is clipped, unless it is in something that scrolls sideways. */
function cutOffText() {
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !scrollsSideways(element))
    .filter((element) => !element.closest('.leaflet-marker-pane')) // A map is panned to these.
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.textContent);
}

async function violations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}

const colours = () =>
  [...document.querySelectorAll('[dir="auto"]')].map((text) => getComputedStyle(text).color).join();

async function openScreen(open, { person, path, prepare, device }, language, viewport) {
  const page = await open(person, path, { locale: language, viewport, ...device });
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await prepare?.(page, (text) => text[language]);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  return page;
}

/**
 * A test's body: checks a screen in German at 320 px, light and dark. `arrange(server, language)`
 * gives `{person, path}`, and may add `device` options and a `prepare(page, t)` that leads on to a state
 * such as an open sheet. With SCREENSHOTS=en,da it saves pictures to .screenshots/ instead.
 */
export function checkScreen(arrange) {
  return async ({ server, open }, { title }) => {
    if (!process.env.SCREENSHOTS) {
      return check(
        await openScreen(open, await arrange(server, 'de'), 'de', { width: 320, height: 640 }),
      );
    }
    for (const language of process.env.SCREENSHOTS.split(',')) {
      const page = await openScreen(open, await arrange(server, language), language, phone);
      await picture(page, `${title.replace(/\W+/g, '-').toLowerCase()}.${language}`);
      await page.context().close();
    }
  };
}

async function check(page) {
  expect(await page.evaluate(cutOffText)).toEqual([]);
  await page.evaluate(axeSource);
  expect(await page.evaluate(violations)).toEqual([]);
  const light = await page.evaluate(colours);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => page.evaluate(colours)).not.toBe(light);
  expect(await page.evaluate(violations)).toEqual([]);
}

const heightOutOfSight = () =>
  Math.max(
    ...[...document.querySelectorAll('*')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight),
    0,
  );

async function settle(page) {
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(drawn)));
  // Map tiles fade in.
  await page.waitForTimeout(250);
}

async function picture(page, name) {
  await settle(page);
  // `tall` shows what would take scrolling on a phone.
  const tall = { ...phone, height: phone.height + (await page.evaluate(heightOutOfSight)) };
  const sizes = { phone, tall, desk };
  for (const [size, viewport] of Object.entries(sizes)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of size === 'tall' ? ['light'] : ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await page.screenshot({ path: `.screenshots/${name}.${size}.${colorScheme}.png` });
    }
  }
}
