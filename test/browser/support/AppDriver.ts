import {
  expect as baseExpect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { Session } from '../../../domain/account';
import { startFaultProxy, type FaultProxy } from '../../support/faultProxy';
import { loadBuildFile, serveBuildFile } from './webBuild';

const TIMEOUT_MS = 15_000;

// Configured here and not in the Playwright config, because the screenshot and benchmark scripts use no test runner.
export const expect = baseExpect.configure({ timeout: TIMEOUT_MS });

type Name = string | RegExp;

export interface LaunchOptions extends BrowserContextOptions {
  theme?: 'dark' | 'light';
}

export const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-AU',
  timezoneId: 'Australia/Darwin',
  permissions: ['camera', 'geolocation', 'clipboard-read', 'clipboard-write'],
  geolocation: { latitude: -23.69804, longitude: 133.88075 },
};

/** Operates the app in one browser context, which represents one phone. */
export class AppDriver {
  readonly uncaughtErrors: Error[] = [];

  constructor(
    readonly page: Page,
    readonly proxy: FaultProxy,
  ) {
    page.setDefaultTimeout(TIMEOUT_MS);
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  /** Creates a fresh installation in a new context of `browser`. */
  static async launch(
    browser: Browser,
    serverUrl: string,
    session?: Session,
    { theme, ...contextOptions }: LaunchOptions = {},
  ) {
    return AppDriver.install(
      await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions }),
      serverUrl,
      session,
      theme,
    );
  }

  /** Creates a fresh installation in `context`, signed in if `session` is given. */
  static async install(context: BrowserContext, serverUrl: string, session?: Session, theme = 'dark') {
    const proxy = await startFaultProxy(serverUrl, serveBuildFile);
    const initialStores = {
      'brimlog.signIn': { session: session ?? null, serverUrl: proxy.apiUrl },
      'brimlog.settings': { theme },
    };
    const page = await context.newPage();
    await page.addInitScript((stores) => {
      if (location.protocol !== 'http:' || localStorage.length > 0) return;
      for (const [name, state] of Object.entries(stores))
        localStorage.setItem(name, JSON.stringify({ state, version: 1 }));
    }, initialStores);
    return new AppDriver(page, proxy);
  }

  async start() {
    await this.page.goto(this.proxy.origin);
  }

  async close() {
    await this.page.context().close();
    this.proxy.close();
  }

  /** Airplane mode. The app's own files stay available, as they do on a phone. */
  async goOffline() {
    const context = this.page.context();
    await context.route(
      (url) => url.protocol === 'http:' && !url.pathname.startsWith('/api'),
      async (route) => route.fulfill(await loadBuildFile(route.request().url())),
    );
    await context.setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: Name) {
    // Screens below the top of the stack remain in the DOM, with aria-hidden set.
    const activeElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(activeElements).filter({ visible: true });
  }

  getField(label: Name) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async expectText(text: Name) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async tapButton(name: Name) {
    await this.getButton(name).first().click();
  }

  async tapSheetButton(name: Name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async selectOption(name: Name) {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole('switch', { name }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async searchAssets(text: string) {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async submitContact(contact: string) {
    await this.getField(/^E-mail address/).fill(contact);
    await this.tapButton('Sign in');
  }

  async signIn(contact: string, getCode: (contact: string) => string) {
    await this.submitContact(contact);
    await expect(this.getField('Sign-in code')).toBeVisible();
    await this.getField('Sign-in code').fill(getCode(contact));
    await this.tapButton('Continue');
  }

  async openRefuelForm(assetCode = 'TRK-014') {
    await this.tapButton('New refuel');
    await this.expectText('Choose an asset');
    await this.tapButton(new RegExp(`^${assetCode}`));
    await expect(this.getField('Litres')).toBeVisible();
  }

  async fillRefuel(litres = '85.5', reading = '120450') {
    await this.getField('Litres').fill(litres);
    await this.getField(/^Meter reading/).fill(reading);
  }

  async saveRefuel() {
    await this.tapButton('Save');
    await this.expectText('Your litres today');
  }

  async logRefuel(litres?: string, reading?: string) {
    await this.openRefuelForm();
    await this.fillRefuel(litres, reading);
    await this.saveRefuel();
  }

  /** Asserts counts on Home, for example `expectCounts({ Pending: 2 })`. */
  async expectCounts(counts: Record<string, number>) {
    for (const [state, count] of Object.entries(counts))
      await expect(this.getButton(`${count} ${state}`)).toBeVisible();
  }

  async syncNow() {
    await this.openTab('Home');
    const pullRequest = this.page.waitForRequest(/\/api\//);
    await this.tapButton('Sync now');
    await pullRequest;
    await expect(this.getButton('Sync now')).toBeEnabled();
  }

  async waitForCameraFrame() {
    await this.page.waitForFunction(
      () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
  }

  async pickFile(buttonName: string, file: { name: string; mimeType: string; buffer: Buffer }) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async downloadFile(buttonName: string) {
    const downloadEvent = this.page.waitForEvent('download');
    await this.tapButton(buttonName);
    return readFile(await (await downloadEvent).path());
  }
}
