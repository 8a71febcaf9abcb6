import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Image as NativeImage } from 'react-native';
import { advanceTime, renderApp } from 'testing/render-app';

import { useSettings } from '@/features/settings/settings-store';

function createNews(title, overrides) {
  return { id: title, title, type: 'news', category: 'city', ...overrides };
}

const items = [
  createNews('Old news', { district: 'pankow', publishedAt: '2027-01-12T09:00:00Z' }),
  createNews('Lead news', { district: 'mitte', publishedAt: '2027-01-15T16:17:00Z' }),
  createNews('Midnight news', { district: undefined, publishedAt: '2027-01-14T23:10:00Z' }),
  createNews('Vote news', {
    district: 'pankow',
    category: 'politics',
    lang: 'de',
    publishedAt: '2027-01-14T22:50:00Z',
  }),
];

function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((text) => text.props.children);
}

describe('News', () => {
  async function renderNews(options) {
    const app = await renderApp('News', { items, ...options });
    await screen.findByText('Midnight news');
    return app;
  }

  it('lists the lead, then the news under a heading for each Berlin day', async () => {
    await renderNews();

    expect(getTexts(/ news$|^Today$|^Yesterday$|January$/)).toEqual([
      'Lead news',
      'Today',
      'Midnight news',
      'Yesterday',
      'Vote news',
      'Tuesday, 12 January',
      'Old news',
    ]);
  });

  it.each([
    'Lead news, City · Mitte, A sample teaser., Sample desk · 25 min ago',
    'Midnight news, City · All of Berlin, A sample teaser., Sample desk · 17 h ago',
    'Vote news, Politics · Pankow, A sample teaser., Sample desk · 14 Jan, 23:50, Nur auf Deutsch',
  ])('describes a row as "%s"', async (name) => {
    await renderNews();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows city-wide news under a district', async () => {
    await renderNews({ settings: { newsDistrict: 'pankow' } });

    expect(getTexts(/ news$/)).toEqual(['Midnight news', 'Vote news', 'Old news']);
  });

  it('remembers the chosen district', async () => {
    await renderNews();

    fireEvent.press(screen.getByRole('button', { name: 'All districts' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Neukölln' }));
    await advanceTime(100);

    expect(useSettings.getState().newsDistrict).toBe('neukoelln');
  });

  it('filters by topic', async () => {
    await renderNews();

    fireEvent.press(screen.getByRole('radio', { name: 'Politics' }));
    await advanceTime(100);

    expect(getTexts(/ news$/)).toEqual(['Vote news']);
  });

  it('resets filters that match nothing', async () => {
    await renderNews({ settings: { newsDistrict: 'spandau' } });
    fireEvent.press(screen.getByRole('radio', { name: 'Community' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Reset filters' }));
    await advanceTime(100);

    expect(getTexts(/ news$/)).toHaveLength(items.length);
  });

  it('marks an opened article as read, also after a restart', async () => {
    const { connection } = await renderNews();
    fireEvent.press(screen.getByRole('button', { name: /^Old news/ }));
    await screen.findByRole('link', { name: 'Read original' });
    screen.unmount();

    await renderNews({ connection });

    expect(await screen.findByRole('button', { name: /· Read$/ })).toHaveTextContent(/Old news/);
  });
});

describe('NewsArticle', () => {
  async function renderArticle(overrides) {
    const article = createNews('The article', { district: 'pankow', ...overrides });
    const app = await renderApp('NewsArticle', {
      params: { id: article.id },
      items: [...items, article],
    });
    await screen.findByRole('heading', { name: 'The article' });
    await advanceTime(100);
    return app;
  }

  it('opens the source for "Read original"', async () => {
    const { services } = await renderArticle();

    fireEvent.press(screen.getByRole('link', { name: 'Read original' }));

    expect(services.openUrl).toHaveBeenCalledWith('https://example.org/source');
  });

  it('shares the headline, the teaser and the link', async () => {
    const { services } = await renderArticle();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(services.share).toHaveBeenCalledWith(
      'The article\nA sample teaser.\nhttps://example.org/source',
    );
  });

  it('lists other news from the same district', async () => {
    await renderArticle();

    expect(getTexts(/ news$/)).toEqual(['Vote news', 'Old news']);
  });

  it('says where the full report is if only a teaser was imported', async () => {
    await renderArticle({ body: '', sourceUrl: 'https://www.berlin.de/polizei/1' });

    expect(screen.getByText(/The full report is on berlin\.de\./)).toBeOnTheScreen();
  });

  it('shows the official-source note on public safety', async () => {
    await renderArticle({ category: 'public_safety' });

    expect(screen.getByText(/Check the official source/)).toBeOnTheScreen();
  });

  it.each(['https://example.org/a', 'http://example.org/a', 'tel:110', 'mailto:desk@example.org'])(
    'opens the Markdown link %s',
    async (url) => {
      const { services } = await renderArticle({ body: `See [the link](${url}).` });

      fireEvent.press(screen.getByRole('link', { name: 'the link' }));

      expect(services.openUrl).toHaveBeenCalledWith(url);
    },
  );

  it.each(['sms:110', 'intent://scan', '/relative'])(
    'does not open the Markdown link %s',
    async (url) => {
      const { services } = await renderArticle({ body: `See [the link](${url}).` });

      fireEvent.press(screen.getByRole('link', { name: 'the link' }));

      expect(services.openUrl).not.toHaveBeenCalled();
    },
  );

  it('loads no image from the Markdown body', async () => {
    const url = 'https://images.example.org/pixel.png';
    await renderArticle({ body: `![A](${url}) [![B](${url})](${url}) <img src="${url}">` });

    const images = [Image, NativeImage].flatMap((type) => screen.UNSAFE_queryAllByType(type));
    expect(JSON.stringify(images.map((image) => image.props.source))).not.toContain(url);
  });

  it('says so if the article has been removed', async () => {
    await renderApp('NewsArticle', { params: { id: 'removed' }, items });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
