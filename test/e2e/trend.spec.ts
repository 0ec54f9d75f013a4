import { addDays } from '@bht/domain/time';
import { buildBodyRecord } from '../support/entities';
import { expect, test } from './support/fixtures';

/** Daily weights that end with 70 kg on 14 May 2025, and are 0.1 kg higher on each earlier day. */
async function openTrend({ openHome, account }, dayCount) {
  await account.seedRecords(async (writer) => {
    for (let index = 0; index < dayCount; index += 1) {
      const measuredAt = `${addDays('2025-05-14', -index)}T12:00:00Z`;
      await writer.create(
        'bodyRecord',
        buildBodyRecord(account.profileId, { measuredAt, weightKg: 70 + index / 10 }),
      );
    }
  });
  const phone = await openHome();
  await phone.tap('See trend');
  await expect(phone.page.getByTestId('chart-series').locator('svg')).toBeVisible();
  return { ...phone, graph: phone.findByRole('img', /^Weight graph/) };
}

test('acceptance 10: 14 weights give two weekly averages in classic style', async ({
  openHome,
  account,
}) => {
  const phone = await openTrend({ openHome, account }, 14);
  await phone.tap('Averages', 'radio');
  await phone.tap('Weekly', 'radio');
  await phone.tap('Classic', 'radio');

  await expect(phone.graph).toHaveAccessibleName(/Classic style.*: 2 points$/);
  const hollowMarkers = phone.graph.locator('path[fill="#FFFFFF"]');
  await expect(hollowMarkers).toHaveCount(2);
  await phone.tap(/^View as a table/);
  await expect(phone.page.getByRole('row')).toHaveText([/7 records70.3 kg/, /7 records71.0 kg/]);
  await expect
    .poll(() => account.listRecords('settings'))
    .toMatchObject([{ graphStyle: 'classic' }]);
});

test('dragging reaches the earliest record, and holding reads it', async ({
  openHome,
  account,
}) => {
  const { page, graph, findText } = await openTrend({ openHome, account }, 45);
  const { x, y } = await graph.boundingBox();
  await page.mouse.move(x + 10, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 250, y + 100, { steps: 6 });
  await page.mouse.up();
  await expect(findText('31 Mar – 29 Apr 2025')).toBeVisible();

  await page.mouse.move(x + 3, y + 100);
  await page.mouse.down();
  await expect(page.getByRole('tooltip')).toContainText('74.4 kg');
});

test('a custom range shows only its own records', async ({ openHome, account }) => {
  const phone = await openTrend({ openHome, account }, 14);
  await phone.tap('Custom', 'radio');
  await phone.type('From: Day', '10');
  await phone.type('From: Month', '5');
  await phone.type('To: Day', '12');
  await phone.tap('Show range');

  await expect(phone.graph).toHaveAccessibleName(/10 May – 12 May 2025: 3 points$/);
});
