import type { Page } from '../../src/hooks/usePagedQuery';
import type {
  AuthResult,
  CurrentUser,
  StoredImage,
  UserSummary,
  WorkDetail,
} from '../../src/services/api/generated';

const CREATED_AT = '2026-03-01T09:00:00Z';

export function createPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

/** An unsigned JWT with a lifetime of 15 minutes. */
export function createAccessToken(tokenId = 'token-1'): string {
  return `header.${Buffer.from(JSON.stringify({ iat: 0, exp: 900 })).toString('base64url')}.${tokenId}`;
}

export function createCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'buyer-1',
    email: 'buyer@example.com',
    displayName: 'Blue Door',
    bio: '',
    region: 'seoul',
    language: 'en',
    avatarPath: null,
    avatarUrl: null,
    birthYear: null,
    guardianConsent: false,
    consentWithdrawnAt: null,
    isBrowseOnly: false,
    isArtist: false,
    followerCount: 0,
    ratingAvg: null,
    ratingCount: 0,
    role: 'member',
    status: 'active',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createAuthResult(overrides: Partial<AuthResult> = {}): AuthResult {
  return {
    accessToken: createAccessToken(),
    refreshToken: 'refresh-token',
    user: createCurrentUser(),
    ...overrides,
  };
}

export function createUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: 'artist-1',
    displayName: 'Sea Studio',
    avatarPath: null,
    avatarUrl: null,
    isDeleted: false,
    ratingAvg: null,
    ratingCount: 0,
    ...overrides,
  };
}

export function createImage(path = 'image-1'): StoredImage {
  return {
    path,
    width: 800,
    height: 600,
    placeholderColor: '#336699',
    url: `/media/${path}/2048.jpg`,
    mediumUrl: `/media/${path}/1080.webp`,
    thumbnailUrl: `/media/${path}/480.webp`,
  };
}

/** An active fixed-price work as a buyer sees it. It also serves as a WorkSummary. */
export function createWork(overrides: Partial<WorkDetail> = {}): WorkDetail {
  const cover = createImage();
  return {
    id: 'work-1',
    title: 'Surf at Hyeopjae',
    cover,
    images: [cover],
    imagePaths: [cover.path],
    colors: ['blue'],
    sellerId: 'artist-1',
    sellerName: 'Sea Studio',
    seller: createUserSummary(),
    status: 'active',
    category: 'painting',
    medium: 'Oil on canvas',
    widthCm: 80,
    heightCm: 60,
    depthCm: null,
    year: 2026,
    region: 'jeju',
    description: '',
    saleType: 'fixed',
    price: 50_000,
    currentPrice: 50_000,
    startPrice: null,
    minIncrement: null,
    durationDays: null,
    endsAt: null,
    highestOffer: null,
    minimumAmount: null,
    bidCount: 0,
    createdAt: CREATED_AT,
    publishedAt: CREATED_AT,
    isOwnWork: false,
    allowedActions: ['request', 'report'],
    isHighestBidder: false,
    bidStatus: null,
    maximumAmount: null,
    transactionId: null,
    ...overrides,
  };
}
