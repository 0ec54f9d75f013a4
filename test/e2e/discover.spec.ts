import { writeFile } from 'node:fs/promises';
import { createStaffCli } from '../support/staff-cli';
import { expect, test } from './support/fixtures';

async function publishArticle(serverUrl, title, body) {
  const path = test.info().outputPath(`${title}.md`);
  await writeFile(path, `---\ntitle: ${title}\ntopic: nutrition\n---\n${body}`);
  const runStaff = await createStaffCli(
    { url: serverUrl, databaseUrl: process.env.E2E_DATABASE_URL },
    title,
  );
  await runStaff('publish', 'contents', path);
}

test('an article published from the command line appears and stays offline', async ({
  openHome,
  serverUrl,
}) => {
  await publishArticle(serverUrl, 'Winter soups', 'Lentils make a soup a meal.');
  const phone = await openHome();
  await phone.tap('Discover', 'tab');
  await expect(phone.findText('Winter soups')).toBeVisible();

  await phone.setPanelSwitch('Airplane mode', true);
  await phone.page.reload();
  await phone.tap('Discover', 'tab');
  await expect(phone.findText('last saved copy')).toBeVisible();
  await phone.tap(/Winter soups/);
  await expect(phone.findText('Lentils make a soup a meal.')).toBeVisible();
});

test('raw HTML and links other than https are inert', async ({ openHome, serverUrl }) => {
  const body =
    '<b>raw</b> [script](javascript:void(0)) <http://example.com> [safe](https://example.com)';
  await publishArticle(serverUrl, 'Link kinds', body);
  const phone = await openHome();
  await phone.tap('Discover', 'tab');
  await phone.tap(/Link kinds/);

  const article = phone.page.getByRole('article');
  await expect(article).toContainText('<b>raw</b>');
  await expect(article.getByRole('link')).toHaveText(['safe']);
});

test('an inert link is readable in the dark theme', async ({ openHome, serverUrl }) => {
  await publishArticle(serverUrl, 'Plain link', 'See <http://example.com>');
  const phone = await openHome({ colorScheme: 'dark' });
  await phone.tap('Discover', 'tab');
  await phone.tap(/Plain link/);

  const link = phone.page.getByRole('article').getByText('http://example.com', { exact: true });
  await expect(link).toBeVisible();
  await expect(link).not.toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('the shop shows an offline notice until it can load, and Buy opens the web shop', async ({
  openHome,
}) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await phone.tap('Discover', 'tab');
  await phone.tap('Shop', 'radio');
  await expect(phone.findByRole('heading', 'You are offline')).toBeVisible();

  await phone.setPanelSwitch('Airplane mode', false);
  await phone.tap(/Smart scale/);
  await phone.tap('Buy');
  await phone.usePanel((panel) =>
    expect(panel).toContainText('Opened https://shop.example.com/smart-scale'),
  );
});
