import type { Page } from '@playwright/test';

import { API_URL } from './fixtures';
import { createFeedPage } from '../../testing/content-fixtures';

/** Answers feed requests as a server on which nothing is published. */
export async function serveEmptyFeed(page: Page) {
  await page.route(`${API_URL}/feed*`, (route) => route.fulfill({ json: createFeedPage() }));
}
