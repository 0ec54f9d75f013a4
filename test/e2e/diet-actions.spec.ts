import { buildFood, buildItem } from '../support/diet-entities';
import {
  ADD_TO_SLOT,
  findDietCard,
  openDiet,
  openPicker,
  seedFoods,
  seedYesterdaysDinner,
  showBarcodeToCamera,
} from './support/diet';
import { expect, test } from './support/fixtures';

test('searching two foods with own amounts takes 8 actions, offline', async ({ openHome }) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await openPicker(phone);
  await phone.type('Search foods', 'bananas');
  await phone.tap('Add Banana');
  await phone.type('Servings', '2');
  await phone.type('Search foods', 'greek yoghurt');
  await phone.tap('Add Greek yogurt, nonfat');
  await phone.type('Amount', '200');
  await phone.tap(ADD_TO_SLOT);

  await expect(findDietCard(phone)).toContainText('328 kcal');
  expect(phone.actionCount).toBe(8);
});

test('two recent foods with remembered amounts take 4 actions', async ({ openHome, account }) => {
  const foods = [buildFood(), buildFood({ name: 'Side salad', kcalPer100g: 40 })];
  await seedFoods(account, foods);
  await seedYesterdaysDinner(account, {
    items: [buildItem(foods[0], 200), buildItem(foods[1], 50)],
  });
  const phone = await openHome();
  await openPicker(phone);
  await phone.tap('Add Lentil bake');
  await phone.tap('Add Side salad');
  await phone.tap(ADD_TO_SLOT);

  await expect(findDietCard(phone)).toContainText('520 kcal');
  expect(phone.actionCount).toBe(4);
});

test('a scanned barcode with an own amount takes 4 actions', async ({ openHome, account }) => {
  await seedFoods(account, [buildFood({ barcode: '012345678905', servingG: 30 })]);
  const phone = await openHome();
  await showBarcodeToCamera(phone, '0012345678905');
  await openPicker(phone);
  await phone.tap('Scan a barcode');
  await phone.type('Amount', '80');
  await phone.tap(ADD_TO_SLOT);

  await expect(findDietCard(phone)).toContainText('200 kcal');
  expect(phone.actionCount).toBe(4);
});

test('quick kcal takes 3 actions', async ({ openHome }) => {
  const phone = await openHome();
  await openPicker(phone);
  await phone.type('Quick kcal', '450');
  await phone.tap(ADD_TO_SLOT);

  await expect(findDietCard(phone)).toContainText('450 kcal');
  expect(phone.actionCount).toBe(3);
});

test('repeating yesterday’s meal takes 2 actions', async ({ openHome, account }) => {
  await seedYesterdaysDinner(account);
  const phone = await openHome();
  await openDiet(phone);
  await phone.tap(/^Same as yesterday/);

  await expect(phone.findByRole('group', 'Day total')).toContainText('375 kcal');
  expect(phone.actionCount).toBe(2);
});
