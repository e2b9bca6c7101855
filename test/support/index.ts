import { expect, test as base } from '@playwright/test';
import { Phone, type OpenOptions } from './phone';
import { startStack, type Stack } from './stack';

export { bodyOf } from '../../server/test/support/client';
export { LONDON, type TestUser } from '../../server/test/support/users';
export { photoPath, type Phone } from './phone';
export { expect };

interface Fixtures {
  /** Empty at the start of each journey. Its clock stands still until `passTime`. */
  server: Stack['server'] & { passTime(ms: number): Promise<void> };
  /** Drives Playwright's own `page`. */
  phone: Phone;
  newPhone(options?: OpenOptions): Promise<Phone>;
  allPhones: Phone[];
}

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async allPhones({}, provide) {
    const phones: Phone[] = [];
    await provide(phones);
    expect(
      phones.flatMap(phone => phone.consoleErrors),
      'errors in the console',
    ).toEqual([]);
  },

  server: [
    async ({ stack: { server }, allPhones }, provide) => {
      async function passTime(ms: number) {
        server.clock.advance(ms);
        await Promise.all(allPhones.map(phone => phone.followServerClock()));
      }
      await server.reset();
      await provide(Object.assign(server, { passTime }));
    },
    { auto: true },
  ],

  async phone({ page, stack, allPhones }, provide) {
    const phone = new Phone(page, stack);
    allPhones.push(phone);
    await provide(phone);
  },

  async newPhone({ browser, stack, allPhones }, provide) {
    const pages = [];
    await provide(async options => {
      const phone = new Phone(await browser.newPage(), stack);
      pages.push(phone.page);
      allPhones.push(phone);
      await phone.open(options);
      return phone;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});
