import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { LocationMode, Point } from '@tidyround/core';
import type { DeviceState } from '../../dev/preview/device/controls';
import { CONTROLS_KEY, STORAGE_PREFIX, VAULT_KEY } from '../../dev/preview/device/keys';
import { signInDevice } from '../../mobile/test/support/signIn';
import { startSignIn } from '../../server/src/services/signIns';
import { bodyOf } from '../../server/test/support/client';
import { LONDON, type TestUser } from '../../server/test/support/users';
import { saveScreenshots } from './screenshots';
import type { Stack } from './stack';

const GOOD_FIX_M = 8;

export interface OpenOptions {
  /** Left out, the app opens as on a fresh install. */
  as?: TestUser;
  mode?: LocationMode;
  /** Where the phone is, which is also the region chosen in Setup. */
  at?: Point;
  accuracyM?: number;
  permission?: DeviceState['permission'];
  airplaneMode?: boolean;
  theme?: 'system' | 'light' | 'dark';
  /** The link that launches the app. */
  link?: string;
}

type TestPhoto = 'litter' | 'cleared' | 'portrait' | 'portrait-sideways';

export const photoPath = (photo: TestPhoto) => join(__dirname, `../photos/${photo}.jpg`);

/** One person's phone: a page with storage of its own, and the world around it. */
export class Phone {
  /** A journey fails if any are left here when it ends. */
  readonly consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly stack: Stack,
  ) {
    page.on('pageerror', error => this.consoleErrors.push(error.stack || error.message));
    page.on('console', message => {
      // The browser logs every refusal by the server, which the app is meant to handle.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  async open(options: OpenOptions = {}) {
    const { at = LONDON, accuracyM = GOOD_FIX_M, permission, airplaneMode, link } = options;
    const position = { lat: at.lat, lng: at.lng, accuracyM };
    const stored = {
      [CONTROLS_KEY]: JSON.stringify({ position, permission, airplaneMode, ...this.serverTime() }),
      ...(options.as && (await this.signedInStorage({ ...options, at }))),
    };
    // Any page of the same origin will do for filling the storage before the app first runs.
    await this.page.goto(`${this.stack.url}/preview/panel`);
    await this.page.evaluate(entries => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    }, stored);
    await this.restart(link);
  }

  /** Kills the app and opens it again. */
  async restart(link?: string) {
    await this.page.goto(`${this.stack.url}/?${new URLSearchParams(link && { link })}`);
  }

  /** Screens under the top one stay in the page, so this finds only text that can be seen. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** All stored values and the names of all kept files, as one text. */
  everythingStored() {
    return this.page.evaluate(async () => {
      const folders = await Promise.all((await caches.keys()).map(name => caches.open(name)));
      const files = (await Promise.all(folders.map(folder => folder.keys()))).flat();
      return JSON.stringify([localStorage, files.map(file => file.url)]);
    });
  }

  airplaneMode(on: boolean) {
    return this.change({ airplaneMode: on });
  }

  moveTo({ lat, lng }: Point, accuracyM = GOOD_FIX_M) {
    return this.change({ position: { lat, lng, accuracyM } });
  }

  setPermission(permission: DeviceState['permission']) {
    return this.change({ permission });
  }

  /** How often the app asked for permission or for a position. */
  async locationPrompts() {
    return (await this.state()).locationPrompts;
  }

  async sharedMessages() {
    return (await this.state()).sharedMessages;
  }

  async openedLinks() {
    return (await this.state()).openedLinks;
  }

  openLink(url: string) {
    return this.page.evaluate(link => window.deviceControls.tapLink(link), url);
  }

  /** Taps `button`, and answers the picker that it opens. */
  async pickPhoto(photo: TestPhoto, button: Locator) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(photoPath(photo));
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .setLegacyMode()
      .analyze();
    const found = violations.flatMap(({ help, nodes }) =>
      nodes.map(node => `${help}: ${node.html}`),
    );
    expect(found).toEqual([]);
  }

  /** Writes `.dev/screenshots/<name>.png`. A `height` shows more of a long screen. */
  screenshots(name: string, { height }: { height?: number } = {}) {
    return saveScreenshots(this.page, name, height);
  }

  async followServerClock() {
    if (this.page.url().startsWith(this.stack.url)) await this.change(this.serverTime());
  }

  private serverTime() {
    return { clockOffsetMs: this.stack.server.clock.now().getTime() - Date.now() };
  }

  private state() {
    return this.page.evaluate(() => window.deviceControls.read());
  }

  private change(patch: Partial<DeviceState>) {
    return this.page.evaluate(changes => window.deviceControls.change(changes), patch);
  }

  private async signedInStorage({ as: user, at, mode = 'device', theme = 'system' }: OpenOptions) {
    const { region } = await user.get(`/regions/at?point=${at.lat},${at.lng}`);
    const choices = { region_id: region.id, location_mode: mode };
    const { profile } = bodyOf(await user.send('PATCH', '/me', choices));
    const tokens = await startSignIn(this.stack.server.context, user.id);
    const entries = {};
    const device = {
      storage: { set: (key, value) => (entries[STORAGE_PREFIX + key] = value) },
      vault: { write: secret => (entries[VAULT_KEY] = secret) },
    };
    await signInDevice(device, { tokens, profile }, { ...choices, theme });
    return entries;
  }
}
