import type { ServerHandle } from '@carreta/dev/fakes/nodeRuntime';
import { requestCredentials } from '@carreta/dev/testing/accounts';
import type { Language } from '@carreta/domain/api/auth';
import { createTranslator } from '@carreta/mobile/locales/createTranslator';
import { expect, type Page } from '@playwright/test';

const FIRST_SYNC_TIMEOUT_MS = 60_000;

/** The page object of one device: the preview in a browser context of its own. */
export class Phone {
  readonly consoleErrors: string[] = [];
  readonly t;

  constructor(
    readonly page: Page,
    readonly server: ServerHandle,
    readonly language: Language,
  ) {
    this.t = createTranslator(language).t;
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs every response with an error status, expected or not.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Also serves to restart the app: local data survives it. */
  async launchApp() {
    await this.page.goto(this.server.api.baseUrl);
  }

  /** Launches the app signed in, without going through the form, and waits for the first sync. */
  async signIn(email: string) {
    const credentials = await requestCredentials(this.server, email);
    await this.page.goto(`${this.server.api.baseUrl}/metadata.json`);
    await this.page.evaluate(
      (json) => localStorage.setItem('carreta.credentials', json),
      JSON.stringify(credentials),
    );
    await this.launchApp();
    await expect(this.page.getByRole('tablist')).toBeVisible({ timeout: FIRST_SYNC_TIMEOUT_MS });
  }

  setConnected(isConnected: boolean) {
    return this.page.evaluate((value) => window.device.setConnected(value), isConnected);
  }

  /** Opens the scanner for the first time, which asks for the camera. */
  async openScanner() {
    await this.pressButton(this.t('camera.scan'));
    await this.pressButton(this.t('common.continue'));
  }

  async scanBarcode(barcode: string) {
    await expect(this.getField('Fake scanner')).toBeVisible();
    await this.page.evaluate((value) => window.device.scanBarcode(value), barcode);
  }

  /** Screens lower in the stack stay in the document, hidden. Sheets and dialogs come last in it. */
  getText(text: string | RegExp) {
    const outsideInactiveTabs = this.page.locator(':not([aria-hidden="true"]:has([role="heading"]) *)');
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(outsideInactiveTabs)
      .last();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** A pressable row or card that contains the text. */
  getRow(text: string | RegExp) {
    return this.page.getByRole('button').filter({ hasText: text }).first();
  }

  getSkeletons() {
    return this.page.getByRole('progressbar', { name: this.t('common.loading'), exact: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  confirmDialog(name: string) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  pressRow(text: string | RegExp) {
    return this.getRow(text).click();
  }

  /** Chooses a chip, a segment or a radio row. */
  chooseOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name }).last().click();
  }

  fillField(label: string, text: string) {
    return this.getField(label).fill(text);
  }

  async selectOption(label: string, optionLabel: string) {
    await this.page
      .getByRole('combobox', { name: label, exact: true })
      .last()
      .selectOption({ label: optionLabel });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name: this.t(`navigation.tabs.${name}`), exact: true }).click();
  }

  async openMenuEntry(screenName: string) {
    await this.openTab('More');
    await this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(this.t(`navigation.menu.${screenName}`), { exact: true }) })
      .click();
  }

  /** Replaces the whole stack with one screen. */
  async openScreen(name: string, params?: object) {
    await this.page.evaluate((route) => window.screens.openScreen(route.name, route.params), {
      name,
      params,
    });
    await this.page.waitForFunction((expectedName) => window.screens.getScreenName() === expectedName, name);
  }

  goBack() {
    return this.pressButton(this.t('common.back'));
  }

  openSyncStatus() {
    return this.pressButton(new RegExp(`^${this.t('sync.badgeLabel', { status: '' })}`));
  }

  /** From any tab: syncs through the Sync status screen and returns to the tab. */
  async syncNow() {
    await this.openSyncStatus();
    const button = this.getButton(this.t('sync.syncNow'));
    await button.click();
    await expect(button).not.toHaveAttribute('aria-busy', 'true');
    await this.goBack();
  }
}
