import { createTimestamp } from '@bht/domain/time';
import { buildEmotionEntry } from '../support/mood-entities';
import { expect, test } from './support/fixtures';

async function pickTags(phone, tags) {
  await phone.tap('Record now: Mood');
  for (const tag of tags) await phone.tap(tag, 'checkbox');
}

test('acceptance 9: an emotion logged offline syncs on reconnect', async ({
  openHome,
  account,
}) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await pickTags(phone, ['Calm', 'Grateful']);
  await phone.tap('Save mood');
  await expect(phone.findText('1 pending')).toBeVisible();

  await phone.setPanelSwitch('Airplane mode', false);
  await expect(phone.findText('1 pending')).toBeHidden();
  expect((await account.api.get('/emotion-entries')).body.items).toMatchObject([
    { tags: ['calm', 'grateful'], intensity: 3 },
  ]);
});

test('a mood takes three actions from Home', async ({ openHome }) => {
  const phone = await openHome();
  await pickTags(phone, ['Tired']);
  await phone.tap('Save mood');
  await expect(phone.findByRole('group', 'Mood')).toContainText('−3 score');
  expect(phone.actionCount).toBe(3);
});

test('a sixth tag and an over-long memo are refused in words', async ({ openHome }) => {
  const phone = await openHome();
  await pickTags(phone, ['Happy', 'Calm', 'Grateful', 'Loved', 'Excited', 'Proud']);
  await phone.type('Memo', 'a'.repeat(1001));
  await phone.tap('Save mood');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'You can pick up to 5 feelings. Unpick one to make room.',
    'A memo holds up to 1000 characters. This one has 1001.',
  ]);
  await expect(phone.findByRole('checkbox', 'Proud')).not.toBeChecked();
  await expect(phone.findByRole('textbox', 'Memo')).toHaveValue('a'.repeat(1001));
});

test('a half-written memo survives leaving the screen and a restart', async ({ openHome }) => {
  const phone = await openHome();
  await pickTags(phone, ['Calm']);
  await phone.type('Memo', 'Half a thought');
  await phone.tap('Close');
  await phone.tap('Record now: Mood');
  await expect(phone.findByRole('textbox', 'Memo')).toHaveValue('Half a thought');

  await phone.page.reload();
  await phone.tap('Record now: Mood');
  await expect(phone.findByRole('textbox', 'Memo')).toHaveValue('Half a thought');
  await expect(phone.findByRole('checkbox', 'Calm')).toBeChecked();
});

test('an entry is found by its memo and edited', async ({ openHome, account }) => {
  const at = createTimestamp(Date.now());
  await account.seedRecords(async (writer) => {
    for (const memo of ['Sun outside the café', 'Rain all day'])
      await writer.create('emotionEntry', buildEmotionEntry(account.profileId, { at, memo }));
  });
  const phone = await openHome();
  await phone.tap(/^Mood \+3/);
  await phone.tap('Memos', 'radio');
  await phone.type('Search memos', 'cafe');
  await expect(phone.findText('Rain all day')).toBeHidden();

  await phone.tap(/Sun outside/);
  await phone.tap('Intensity 5', 'radio');
  await phone.tap('Save mood');
  await expect(phone.findByRole('button', /Sun outside/)).toContainText('Intensity 5');
});

test('a restored draft can be discarded', async ({ openHome }) => {
  const phone = await openHome();
  await pickTags(phone, ['Calm']);
  await phone.tap('Close');
  await phone.tap('Record now: Mood');
  await phone.tap('Discard');
  await expect(phone.findByRole('checkbox', 'Calm')).not.toBeChecked();
});
