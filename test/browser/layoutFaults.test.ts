import { openPage } from '../support/browser';
import { findLayoutFaults, SMALL_PHONE } from '../support/phones';

const BOX = 'position: absolute; top: 100px';

it.each([
  [`<p style="${BOX}">A$1,234.50</p>`, []],
  [
    `<p style="${BOX}; width: 40px; word-break: break-all">A$1,234.50</p>`,
    ['split across lines: A$1,234.50'],
  ],
  [`<p style="${BOX}; width: 40px; overflow: hidden">Portfolios</p>`, ['clipped: Portfolios']],
  [`<p style="${BOX}; width: 40px; overflow: auto">Portfolios</p>`, []],
  [`<p style="${BOX}">Save</p><p style="${BOX}">Share</p>`, ['overlapping: Save / Share']],
  ['<p style="position: absolute; bottom: 0">Save</p>', ['under a system bar: Save']],
])('the screenshots’ layout check reads %s as %j', async (html, expectedFaults) => {
  const page = await openPage({ width: SMALL_PHONE.width, height: SMALL_PHONE.height });
  await page.setContent(html);

  expect(await findLayoutFaults(page, SMALL_PHONE)).toEqual(expectedFaults);
});
