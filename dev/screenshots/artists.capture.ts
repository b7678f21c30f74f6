import { patchResponse, UNKNOWN_ID } from './captureSteps';
import { type CaptureContext, defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';

async function getProfilePath({ findWork }: CaptureContext): Promise<string> {
  return `artists/${(await findWork('West Sea Sunset')).sellerId}`;
}

async function getOwnProfilePath({ http }: CaptureContext): Promise<string> {
  return `artists/${(await http.get('/me')).data.id}`;
}

async function getWallPath({ findWork }: CaptureContext, title = 'Violet Hour'): Promise<string> {
  return `works/${(await findWork(title)).id}/wall`;
}

defineCaptures([
  {
    name: 'artist-profile',
    login: 'newUser',
    path: getProfilePath,
    endpoint: /^\/artists\/[^/]{36}$/,
  },
  {
    name: 'artist-profile-reviews',
    login: 'buyer',
    path: getProfilePath,
    interact: (page, text) =>
      page.getByRole('tab', { name: text.artists.profile.reviewsTab }).click(),
  },
  {
    name: 'artist-profile-scrolled',
    path: getProfilePath,
    interact: (page) => page.getByRole('link').last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'artist-profile-menu',
    login: 'buyer',
    path: getProfilePath,
    interact: (page, text) => pressButton(page, text.common.moreOptions),
  },
  {
    name: 'artist-profile-block-dialog',
    login: 'buyer',
    path: getProfilePath,
    async interact(page, text) {
      await pressButton(page, text.common.moreOptions);
      await pressButton(page, text.blocks.block);
    },
  },
  { name: 'artist-profile-own', login: 'artist', path: getOwnProfilePath },
  { name: 'artist-profile-new-user', login: 'newUser', path: getOwnProfilePath },
  {
    name: 'artist-profile-no-works',
    login: 'newUser',
    path: getOwnProfilePath,
    interact: (page, text) =>
      page.getByRole('tab', { name: text.artists.profile.worksTab, exact: true }).click(),
  },
  {
    name: 'artist-profile-extreme',
    path: getProfilePath,
    preparePage: patchResponse(/\/artists\/[^/]{36}$/, () => ({
      displayName: '바람과 파도와 노을을 그리는 작업실들',
      avatarUrl: null,
      workCount: 1500,
      followerCount: 128_400,
      ratingCount: 1038,
    })),
  },
  { name: 'artist-profile-not-found', path: `artists/${UNKNOWN_ID}` },
  {
    name: 'popular-artists',
    login: 'buyer',
    path: 'popular-artists',
    endpoint: /^\/artists\/popular/,
  },
  {
    name: 'popular-artists-empty',
    path: 'popular-artists',
    preparePage: patchResponse(/\/artists\/popular/, () => ({ items: [], nextCursor: null })),
  },
  { name: 'following', login: 'buyer', path: 'following', endpoint: /^\/me\/following/ },
  { name: 'following-empty', login: 'newUser', path: 'following' },
  { name: 'following-guest', path: 'following' },
  {
    name: 'following-unfollow',
    login: 'buyer',
    path: 'following',
    interact: (page, text) =>
      page.getByRole('button', { name: text.artists.follow.unfollow }).first().click(),
  },
  { name: 'saved', login: 'buyer', path: 'saved', endpoint: /^\/me\/saved-works/ },
  { name: 'saved-empty', login: 'newUser', path: 'saved' },
  { name: 'saved-guest', path: 'saved' },
  { name: 'wall-preview', path: getWallPath, endpoint: /^\/works\/[^/]+$/ },
  {
    name: 'wall-preview-large',
    path: getWallPath,
    preparePage: patchResponse(/\/works\/[^/]{36}$/, () => ({ widthCm: 483.5, heightCm: 362.5 })),
    interact: (page, text) =>
      page.getByRole('radio', { name: text.wallPreview.colors.navy }).click(),
  },
  { name: 'wall-preview-unavailable', path: (context) => getWallPath(context, 'Moon Jar') },
  { name: 'wall-preview-not-found', path: `works/${UNKNOWN_ID}/wall` },
]);
