import { addDays, createTimestampAt, getLocalDay } from '@bht/domain/time';
import { buildMeal } from '../../support/diet-entities';

/** The picker's submit button, whose slot depends on the time of day. */
export const ADD_TO_SLOT = /^Add to (breakfast|lunch|snack|dinner)$/;

export const findDietCard = (phone) => phone.findByRole('group', 'Diet');
export const openDiet = (phone) => phone.tap(/^Diet/);
export const openPicker = (phone) => phone.tap(/^(Record now: Diet|Add food)$/);

export function seedFoods(account, foods) {
  return account.seedRecords((writer) => writer.upsert('food', foods));
}

export function seedYesterdaysDinner(account, overrides) {
  const eatenAt = createTimestampAt(addDays(getLocalDay(Date.now()), -1), '19:00');
  const meal = buildMeal({ profileId: account.profileId, slot: 'dinner', eatenAt, ...overrides });
  return account.seedRecords((writer) => writer.upsert('meal', [meal]));
}

export function showBarcodeToCamera(phone, barcode) {
  return phone.usePanel((panel) =>
    panel.getByRole('textbox', { name: 'Barcode in view' }).fill(barcode),
  );
}
