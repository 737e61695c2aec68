import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';
import { renderConnectedApp } from '../support/renderConnectedApp';
import { pressButton, typeText } from '../support/screenActions';

type Scenario = RenderAppOptions['scenario'];

/** On the typical link the engine has been read by then, and the last module has not. */
const PARTIAL_CHECK_DURATION_MS = 5000;

async function startCheck(scenario: Scenario) {
  const app = await renderConnectedApp({ url: '/used-car-check', scenario });
  await pressButton('Start check');
  return app;
}

test('the empty Garage leads to a report, offline and for a VIN without a model', async () => {
  const app = await renderApp({
    url: '/garage',
    scenario: { car: 'f150', usedCarCondition: 'rollback', isOnline: false },
  });
  await pressButton(/Used-car check/);
  await pressButton(/OBDLink CX/);
  await pressButton('Create vehicle from VIN');
  await pressButton('Save');
  await pressButton('Start check');

  expect(await screen.findByText('Does not match')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/used-car-check');
});

test('Vehicle home opens the check', async () => {
  await renderConnectedApp({ url: '/vehicle', scenario: { usedCarCondition: 'consistent' } });
  // The iOS preset also mounts the Garage tab, whose link comes first.
  const homeLink = (await screen.findAllByRole('button', { name: /Used-car check/ })).at(-1);
  if (homeLink) fireEvent.press(homeLink);
  await pressButton('Start check');
  expect(await screen.findByText('of 8 checks passed')).toBeOnTheScreen();
});

test('a finding opens its evidence and a question for the seller', async () => {
  await startCheck({ usedCarCondition: 'foreignModule' });
  await pressButton(/Differs in: Instruments/);

  const sheet = within(await screen.findByTestId('sheet'));
  expect(sheet.getByText('WVWZZZAUZJW198765')).toBeOnTheScreen();
  expect(sheet.getByText(/Which parts have been replaced/)).toBeOnTheScreen();
});

test('Share report sends the findings', async () => {
  const app = await startCheck({ usedCarCondition: 'crash' });
  await pressButton('Share report');
  await pressButton(/Send by e-mail/);
  expect(app.standIns.mail.drafts[0]?.body).toContain('Impacts recorded: 1');
});

describe('a dashboard that cannot be read', () => {
  async function enterMileage(text: string) {
    await startCheck({ car: 'corolla' });
    await pressButton('Enter dashboard mileage');
    await typeText('Mileage', text);
    await pressButton('Compare');
  }

  test('is compared once the buyer has entered it', async () => {
    await enterMileage('37 190');
    expect(await screen.findByText('Matches')).toBeOnTheScreen();
    expect(screen.getByText('Dashboard, as entered')).toBeOnTheScreen();
  });

  test('rejects text that is not a mileage', async () => {
    await enterMileage('37k');
    expect(screen.getByText(/Enter the mileage in digits/)).toBeOnTheScreen();
  });
});

test('Stop shows a partial report', async () => {
  await startCheck({ link: 'typical' });
  await advanceTime(PARTIAL_CHECK_DURATION_MS);
  await pressButton('Stop');
  expect(await screen.findByText(/The check was stopped early/)).toBeOnTheScreen();
});

test('a lost link keeps the faults that were read and offers to reconnect', async () => {
  const app = await startCheck({ link: 'typical' });
  await advanceTime(PARTIAL_CHECK_DURATION_MS);
  act(() => app.adapter.dropLink());

  expect(await screen.findByText(/faults found/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('the report is shown after a restart, without a connection', async () => {
  const app = await startCheck({ usedCarCondition: 'crash' });
  await screen.findByText('Impacts recorded: 1');
  await app.restartApp('/used-car-check');
  expect(await screen.findByText('Impacts recorded: 1')).toBeOnTheScreen();
});

test("a BMW E-series needs the maker's adapter", async () => {
  await renderConnectedApp({
    url: '/used-car-check',
    scenario: { car: 'bmwE90', adapter: 'genuine' },
  });
  expect(await screen.findByText("Requires the maker's adapter")).toBeOnTheScreen();
});
