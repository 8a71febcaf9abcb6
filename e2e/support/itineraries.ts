import { expect } from './fixtures';

/** Copies "Along the Wall", which has six stops, and leaves the app in its editor. */
export async function personaliseWallItinerary(app) {
  await app.open('ItineraryDetail', { id: 'along-the-wall' });
  await app.getButton('Personalise', 'Anpassen').click();
  await expect(app.getButton('Itinerary options', 'Optionen für die Tour')).toBeVisible();
}
