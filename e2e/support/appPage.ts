import path from 'node:path';

import type { Page, TestInfo } from '@playwright/test';

import {
  createMessageFormatter,
  type MessageFormatter,
  type MessageKey,
  type MessageValues,
} from '@/lib/i18n/messageFormatter';
import type { Language } from '@/lib/i18n/messageTypes';

import type { Scenario } from '../../dev/scenario/scenario';
import {
  createPreferencesEntry,
  insertInitialRows,
  type InitialState,
} from '../../test/support/initialState';
import { createSession, purchasePro } from './account';
import { createPageDatabase } from './pageDatabase';

type Role = Parameters<Page['getByRole']>[0];

/** Sheets and toasts are animated from JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 600;

/** To click in a sheet that is still opening, Playwright scrolls containers that no user can. */
function resetClippedScrollOffsets() {
  document.querySelectorAll('div').forEach((element) => {
    if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  });
}

/** The app in one page. Its locators take message keys, so one test runs in either language. */
export class AppPage {
  readonly formatMessage: MessageFormatter;

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly testInfo: TestInfo,
  ) {
    this.formatMessage = createMessageFormatter(language);
  }

  /** Call it once per test. A reload keeps the stored data and restores the initial scenario. */
  async openApp(initialState: InitialState = {}) {
    const { page, language } = this;
    await page.addInitScript(
      ({ key, value }) => {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
      },
      createPreferencesEntry({ language, ...initialState }),
    );

    let seeding: Promise<void> | undefined;
    await page.exposeFunction('prepareTelltale', async () => {
      if (initialState.account && !seeding) await createSession(page);
      if (initialState.account === 'pro') await purchasePro(page);
      await this.setScenario(initialState.scenario ?? {});
      seeding ??= insertInitialRows(createPageDatabase(page), initialState);
      await seeding;
    });
    await page.goto(initialState.url ?? '/');
    await page.locator('#root > *').first().waitFor();
  }

  setScenario(changes: Partial<Scenario>) {
    return this.page.evaluate((state) => telltale.scenarioStore.setState(state), changes);
  }

  dropLink() {
    return this.page.evaluate(() => telltale.services.transport.dropLink());
  }

  /** Matches a name that contains the message, since a row's name includes its subtitle. */
  getByRole(role: Role, key: MessageKey, values?: MessageValues) {
    return this.page.getByRole(role, { name: this.formatMessage(key, values) });
  }

  getButton(key: MessageKey, values?: MessageValues) {
    return this.page.getByRole('button', { name: this.formatMessage(key, values), exact: true });
  }

  /** A button of the open sheet or confirmation, whose label may also be on the screen below. */
  getSheetButton(key: MessageKey, values?: MessageValues) {
    return this.page.getByRole('dialog').locator(this.getButton(key, values));
  }

  getField(key: MessageKey) {
    return this.page.getByLabel(this.formatMessage(key), { exact: true }).filter({ visible: true });
  }

  getText(key: MessageKey, values?: MessageValues) {
    return this.page
      .getByText(this.formatMessage(key, values), { exact: true })
      .filter({ visible: true });
  }

  /** Writes `screenshots/<project>/<name>.png`. */
  async saveScreenshot(name: string) {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.evaluate(resetClippedScrollOffsets);
    await this.page.screenshot({
      path: path.join('screenshots', this.testInfo.project.name, `${name}.png`),
    });
  }
}
