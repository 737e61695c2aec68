import type { AppPage } from './appPage';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PIXELS = 16;

/** Without this delay Chromium starts a fling, and uses the next tap only to cancel it. */
const RELEASE_DELAY_MS = 300;

/** Fills the make, model and year of the vehicle form or the compatibility check. */
export async function fillProfile(app: AppPage, makeName: string, model: string, year: string) {
  await app.getByRole('button', 'garage.form.chooseMake').click();
  await app.page.getByRole('radio', { name: makeName }).click();
  await app.page.getByTestId('sheet').waitFor({ state: 'hidden' });
  await app.getField('garage.form.model').fill(model);
  await app.getField('garage.form.year').fill(year);
}

/** Swipes the Garage card of `nickname` to the left with touch events. */
export async function swipeCard({ page }: AppPage, nickname: string) {
  const cardBox = await page.getByRole('button', { name: nickname }).boundingBox();
  if (!cardBox) throw new Error(`The card with nickname "${nickname}" is not visible`);
  const session = await page.context().newCDPSession(page);
  const y = cardBox.y + cardBox.height / 2;
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
    const x = cardBox.x + cardBox.width * 0.8 - stepIndex * SWIPE_STEP_PIXELS;
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
