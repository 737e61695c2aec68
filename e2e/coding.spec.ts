import {
  dropLinkDuringNextWrite,
  getClusterCoding,
  openCustomize,
  requestWrite,
} from './support/codingActions';
import { expect, test } from './support/fixtures';

test('a setting is written, and its backup restores the original coding', async ({ app }) => {
  await openCustomize(app);
  const originalCoding = await getClusterCoding(app);

  await requestWrite(app, 'needleSweep', 'on');
  await app.getSheetButton('common.done').click();
  expect(await getClusterCoding(app)).toMatch(/^07A5/);
  await app.getButton('customize.backups.title').click();
  await app.getByRole('button', 'customize.backups.reasons.firstWrite').click();
  await app.getButton('customize.backups.restore').click();

  await expect(app.getText('customize.results.restored.title')).toBeVisible();
  expect(await getClusterCoding(app)).toBe(originalCoding);
});

test('a link lost during a write raises the restore prompt on reconnecting', async ({ app }) => {
  await openCustomize(app);
  const originalCoding = await getClusterCoding(app);

  await dropLinkDuringNextWrite(app);
  await requestWrite(app, 'needleSweep', 'on');
  await app.getSheetButton('connection.actions.reconnect').click();
  await app.getSheetButton('customize.prompt.restore').click();

  await expect(app.getText('customize.results.restored.title')).toBeVisible();
  expect(await getClusterCoding(app)).toBe(originalCoding);
});
