import { confirmPhoto } from './history';
import type { Phone } from './phone';

export const descriptionOn = (phone: Phone) =>
  phone.page.getByRole('textbox', { name: 'Description' });

/** Fills in the details step of New spot, short of Submit. */
export async function describeSpot(phone: Phone, text: string, { photo = false } = {}) {
  await descriptionOn(phone).fill(text);
  if (photo) {
    await phone.pickPhoto('litter', phone.button('Choose from gallery'));
    await confirmPhoto(phone);
    await phone.text('Photo attached').waitFor();
  }
  await phone.page.getByRole('checkbox', { name: 'This is a public place' }).check();
}

export const coordinatesOn = (phone: Phone) =>
  phone.page.getByRole('textbox', { name: 'Coordinates' });

/** The cards that offer to add a report to a spot's history, nearest first. */
export const matchesOn = (phone: Phone) =>
  phone.button(/(Yes, add to this spot|Litter is back\?)$/);

/** What the server holds: the texts of each spot's updates, oldest first. */
export async function histories(server): Promise<string[][]> {
  const { rows } = await server.db.query(
    `SELECT array_agg(text ORDER BY arrival) AS texts FROM updates
     GROUP BY spot_id ORDER BY min(arrival)`,
  );
  return rows.map(row => row.texts);
}
