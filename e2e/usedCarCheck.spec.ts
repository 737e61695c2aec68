import { selectAdapter } from './support/connectCar';
import { expect, test } from './support/fixtures';
import { FRESH_INSTALL } from './support/signInActions';

const VIN_CASES = [
  { car: 'golf', description: 'a VIN with a model', expectedName: 'Volkswagen Golf · 2018' },
  { car: 'f150', description: 'a VIN without a model', expectedName: 'Ford · 2017' },
] as const;

for (const { car, description, expectedName } of VIN_CASES) {
  test(`a buyer gets a report offline from a fresh install, for ${description}`, async ({
    app,
    page,
  }) => {
    await app.openApp({
      ...FRESH_INSTALL,
      scenario: { car, usedCarCondition: 'rollback', isOnline: false, link: 'instant' },
    });

    await page.getByRole('button', { name: /^Skip/ }).click();
    await app.getByRole('button', 'usedCar.title').click();
    await selectAdapter(app, 'genuine');
    await app.getButton('connection.match.createFromVin').click();
    await app.getButton('common.save').click();
    await app.getButton('usedCar.actions.start').click();

    await expect(app.getText('usedCar.mileage.flagged')).toBeVisible();
    await expect(app.getText('usedCar.summary.flagged', { count: 1 })).toBeVisible();
    await expect(page.getByText(expectedName).filter({ visible: true })).toBeVisible();

    await app.getButton('shell.back').click();
    await expect(page).toHaveURL('/garage');
  });
}
