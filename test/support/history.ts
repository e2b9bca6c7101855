import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { bodyOf } from '../../server/test/support/client';
import type { TestUser } from '../../server/test/support/users';
import { photoPath, type Phone } from './phone';

/** Uploads a test photo, and gives the field that attaches it to a report. */
export async function withPhoto(user: TestUser, photo: Parameters<typeof photoPath>[0]) {
  return bodyOf(await user.upload(await readFile(photoPath(photo))), 201);
}

/** From Home's list, in manual mode. */
export async function openSpot(phone: Phone, description = /^(?!Update).*Bottles behind/) {
  await phone.tap(description);
  await expect(phone.page.getByRole('heading', { name: 'History' })).toBeVisible();
}

export function entries(phone: Phone, hasText?: string | RegExp) {
  return phone.page.getByRole('article').filter({ hasText });
}

export function statusButton(phone: Phone, name: 'Has trash' | 'Cleared' | 'No change') {
  return phone.page.getByRole('radio', { name });
}

export function noteField(phone: Phone) {
  return phone.page.getByRole('textbox', { name: 'Note' });
}

export async function confirmPhoto(phone: Phone) {
  await phone.page.getByRole('checkbox', { name: /No number plates/ }).click({ timeout: 90_000 });
  await phone.tap('Use photo');
  await expect(phone.text('Photo attached')).toBeVisible();
}
