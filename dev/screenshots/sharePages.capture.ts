import { test } from '../../e2e/support/fixtures';

const OPTIONS_BY_LANGUAGE = {
  en: { viewport: { width: 390, height: 844 } },
  ko: { viewport: { width: 320, height: 568 }, locale: 'ko-KR', colorScheme: 'dark' },
} as const;

test('share-pages', async ({ browser, server, signUp }) => {
  const artist = await signUp('Sea Studio');
  await artist.http.patch('/me', { bio: 'I paint the sea outside my window, in thick oil.' });
  const auction = await artist.publishWork(
    {
      title: '갈대밭에 뜬 달',
      saleType: 'auction',
      price: null,
      startPrice: 300_000,
      minIncrement: 10_000,
      durationDays: 3,
    },
    'moon_over_reeds.jpg',
  );
  const work = await artist.publishWork({ description: 'Painted on the beach.\nUnframed.' });
  const pathByName = {
    work: `works/${work.id}`,
    auction: `works/${auction.id}`,
    artist: `artists/${artist.id}`,
    'not-found': 'works/unknown',
  };

  for (const [language, options] of Object.entries(OPTIONS_BY_LANGUAGE)) {
    const page = await browser.newPage(options);
    for (const [name, path] of Object.entries(pathByName)) {
      await page.goto(`${server.url}/share/${path}`);
      await page.screenshot({ path: `screenshots/share-${name}.${language}.png`, fullPage: true });
    }
    await page.close();
  }
});
