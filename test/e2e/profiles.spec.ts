import { buildBodyRecord, buildProfile } from '../support/entities';
import { expect, test } from './support/fixtures';

test('acceptance 2: with ten profiles, Add is disabled and the limit is explained', async ({
  openHome,
  account,
}) => {
  await account.seedRecords(async (writer) => {
    for (let number = 2; number <= 10; number += 1)
      await writer.create('profile', buildProfile({ name: `Person ${number}` }));
  });
  const phone = await openHome();
  await phone.tap('Maya: switch profile');

  await expect(phone.findByRole('button', 'Add profile')).toBeDisabled();
  await expect(phone.findText('You can have up to 10 profiles')).toBeInViewport();
});

test('switching person takes two actions', async ({ openHome, account }) => {
  await account.seedRecords((writer) => writer.create('profile', buildProfile({ name: 'Sam' })));
  const phone = await openHome();
  await phone.tap('Maya: switch profile');
  await phone.tap(/^Sam/);

  await expect(phone.findText('Welcome, Sam')).toBeVisible();
});

test('a new pet sees only its own cards, and is weighed in arms', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Maya: switch profile');
  await phone.tap('Add profile');
  await phone.type('Name', 'Miso');
  await phone.tap('Pet', 'radio');
  await phone.tap('Save');
  await expect(phone.findText('Welcome, Miso')).toBeVisible();
  await expect(phone.findByRole('group', 'Diet')).toBeHidden();

  await phone.tap('Record now: Weight');
  await phone.tap('Weighed in your arms?');
  await phone.type('You holding Miso', '74.9');
  await phone.type('You alone', '70.2');
  await phone.tap('Save');
  await expect(phone.findByRole('group', 'Weight')).toContainText('4.70 kg');
});

test('a profile and its records are deleted only after its name is typed', async ({
  openHome,
  account,
}) => {
  await account.seedRecords(async (writer) => {
    const profileId = await writer.create('profile', buildProfile({ name: 'Sam' }));
    await writer.create('bodyRecord', buildBodyRecord(profileId));
  });
  const phone = await openHome();
  await phone.tap('My', 'tab');
  await phone.tap(/^Profiles/);
  await phone.tap(/^Sam/);
  await phone.tap('Delete profile');
  await expect(phone.findByRole('button', 'Delete for good')).toBeDisabled();
  await phone.type('Type Sam to confirm', 'Sam');
  await phone.tap('Delete for good');

  await expect(phone.findByRole('heading', 'Profiles')).toBeVisible();
  await expect.poll(() => account.listRecords('bodyRecord')).toEqual([]);
});

test('an archived profile can be restored after the last active one is deleted', async ({
  openHome,
  account,
}) => {
  await account.seedRecords((writer) =>
    writer.create('profile', buildProfile({ name: 'Sam', archived: true })),
  );
  const phone = await openHome();
  await phone.openRoute('EditProfile', { profileId: account.profileId });
  await phone.tap('Delete profile');
  await phone.type('Type Maya to confirm', 'Maya');
  await phone.tap('Delete for good');
  await phone.tap('Restore Sam');

  await expect(phone.findByRole('button', 'Sam: switch profile')).toBeVisible();
});

test('a unit chosen under My changes the weight on Home', async ({ openHome, account }) => {
  await account.seedRecords((writer) =>
    writer.create('bodyRecord', buildBodyRecord(account.profileId)),
  );
  const phone = await openHome();
  await phone.tap('My', 'tab');
  await phone.tap(/^Units/);
  await phone.tap('st + lb', 'radio');
  await phone.tap('Close');
  await phone.tap('Home', 'tab');

  await expect(phone.findByRole('group', 'Weight')).toContainText('11 st 0.3 lb');
});

test('a reading without a height asks for one, and then has a BMI', async ({
  openHome,
  account,
}) => {
  await account.seedRecords(async (writer) => {
    await writer.update('profile', account.profileId, { heightsCm: {} });
    await writer.create('bodyRecord', buildBodyRecord(account.profileId));
  });
  const phone = await openHome();
  await phone.tap(/^70.0 kg/);
  await phone.tap('Add');
  await phone.tap('Add height');
  await phone.type('Height', '175');
  await phone.tap('Save');
  await phone.tap('Back');

  await expect(phone.findByRole('group', 'BMI')).toContainText('22.9● Normal');
});
