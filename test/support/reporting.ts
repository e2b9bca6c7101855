import type { Phone } from './phone';

export const descriptionOn = (phone: Phone) =>
  phone.page.getByRole('textbox', { name: 'Description' });

/** Fills in the details step of New spot, short of Submit. */
export async function describeSpot(phone: Phone, text: string, { photo = false } = {}) {
  const { page } = phone;
  await descriptionOn(phone).fill(text);
  if (photo) {
    await phone.pickPhoto('litter', phone.button('Choose from gallery'));
    await page.getByRole('checkbox', { name: /No number plates/ }).click();
    await phone.tap('Use photo');
    await phone.text('Photo attached').waitFor();
  }
  await page.getByRole('checkbox', { name: 'This is a public place' }).check();
}
