import { buildFood } from '../support/diet-entities';
import { buildProfile } from '../support/entities';
import { createImage } from '../support/images';
import {
  ADD_TO_SLOT,
  findDietCard,
  openDiet,
  openPicker,
  seedFoods,
  seedYesterdaysDinner,
} from './support/diet';
import { expect, test } from './support/fixtures';

async function typeBarcode(phone, barcode) {
  await openPicker(phone);
  await phone.tap('Scan a barcode');
  await phone.type('Barcode', barcode);
  await phone.tap('Find');
}

test('acceptance 5: 150 g of a 250 kcal food makes a lunch of 375 kcal and 45 g carbs', async ({
  openHome,
  account,
}) => {
  await seedFoods(account, [buildFood()]);
  const phone = await openHome();
  await openDiet(phone);
  await phone.tap('Add to lunch');
  await phone.tap('Add Lentil bake');
  await phone.type('Amount', '150');
  await expect(phone.findText('1 food · 45 g carbs')).toBeVisible();
  await phone.tap('Add to lunch');

  await expect(phone.findByRole('group', 'Lunch')).toContainText('375 kcal · 45 g carbs');
});

test('acceptance 6: a manual food marked as a favorite appears under Favorites', async ({
  openHome,
}) => {
  const phone = await openHome();
  await openPicker(phone);
  await phone.type('Search foods', 'Bibimbap');
  await expect(phone.findText('No food found')).toBeVisible();
  await phone.tap('Enter a food by hand');
  await phone.type('Calories', '901');
  await phone.type('Carbs', '21,5');
  await phone.tap('Save food');
  await expect(phone.page.getByRole('alert')).toHaveText('Enter a number from 0 kcal to 900 kcal.');
  await phone.type('Calories', '130');
  await phone.tap('Save food');
  await phone.tap('Favorite', 'checkbox');
  await phone.tap('Favorites', 'radio');

  await expect(phone.findByRole('group', 'Favorites')).toContainText('Bibimbap');
});

test('a product found online is found again offline', async ({ openHome }) => {
  const phone = await openHome();
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));
  await typeBarcode(phone, '2000000000015');
  await expect(phone.findText('Barcode 2000000000015')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('open-food-facts'))).toEqual([]);
  await phone.tap('Look up online');
  await phone.tap(ADD_TO_SLOT);
  await phone.setPanelSwitch('Airplane mode', true);
  await typeBarcode(phone, '2000000000015');

  await expect(phone.findByRole('group', 'Picked')).toContainText('Seeded oat crackers');
});

test('with the camera denied, a typed code of an incomplete product prefills the form', async ({
  openHome,
}) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Allow Camera', false);
  await openDiet(phone);
  await phone.tap('Scan a barcode');
  await expect(phone.findText('Camera access is off')).toBeVisible();
  await phone.type('Barcode', '2000000000039');
  await phone.tap('Find');
  await phone.tap('Look up online');

  await expect(phone.findByRole('textbox', 'Name')).toHaveValue('Farm shop chutney');
  await expect(phone.findByRole('textbox', 'Carbs')).toHaveValue('38.0');
  await expect(phone.findByRole('textbox', 'Calories')).toHaveValue('');
});

test('one of My meals is entered once for the family, with a portion each', async ({
  openHome,
  account,
}) => {
  await seedFoods(account, [buildFood({ servingG: 300 })]);
  const lilyId = await account.seedRecords((writer) =>
    writer.create('profile', buildProfile({ name: 'Lily', type: 'child' })),
  );
  const phone = await openHome();
  await openPicker(phone);
  await phone.tap('My meals', 'radio');
  await phone.tap('New meal');
  await phone.type('Name', 'Sunday dinner');
  await phone.tap('Add food');
  await phone.tap('Add Lentil bake');
  await phone.tap('Add to meal');
  await phone.tap('Save meal');
  await phone.tap('Add Sunday dinner');
  await phone.tap('Also for…');
  await phone.tap('½', 'radio');
  await phone.tap('Add for 1 more person');

  await expect(findDietCard(phone)).toContainText('750 kcal');
  await expect
    .poll(() => account.listRecords('meal', { profileId: lilyId }))
    .toMatchObject([{ items: [{ grams: 150 }] }]);
});

test('an edited and rated meal is listed among the most filling', async ({ openHome, account }) => {
  await seedYesterdaysDinner(account);
  const phone = await openHome();
  await openDiet(phone);
  await phone.tap(/^Same as yesterday/);
  await phone.tap(/Not rated/);
  await phone.tap(/^Lentil bake/);
  await phone.type('Amount', '250');
  await phone.tap('Save');
  await phone.tap('5, Very full', 'radio');
  await phone.tap('Back');
  await phone.tap('Week', 'radio');

  await expect(phone.findByRole('group', 'Week')).toContainText('today not counted375 kcal');
  await expect(phone.findByRole('group', 'Most filling meals')).toContainText(
    '625 kcal · 1 rating5.0 of 5',
  );
});

test('a photo alone is saved as a meal', async ({ openHome }) => {
  const phone = await openHome();
  await openDiet(phone);
  await phone.tap('Add a meal as a photo');
  await phone.tap('Lunch', 'radio');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose photo');
  await (
    await fileChooser
  ).setFiles({
    name: 'lunch.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().jpeg().toBuffer(),
  });
  await expect(phone.findByRole('heading', 'Lunch')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.findByRole('group', 'Lunch')).toContainText('Photo only');
});
