import type { ReactElement } from 'react';

import { Screen } from '../components/layout/Screen';
import { PopularArtistsSection } from '../features/artists/PopularArtistsSection';
import { EndingAuctionsSection } from '../features/home/EndingAuctionsSection';
import { HomeFeed } from '../features/home/HomeFeed';
import { HomeHeader } from '../features/home/HomeHeader';

export function HomeScreen(): ReactElement {
  return (
    <Screen header={<HomeHeader />}>
      <HomeFeed>
        <EndingAuctionsSection />
        <PopularArtistsSection />
      </HomeFeed>
    </Screen>
  );
}
