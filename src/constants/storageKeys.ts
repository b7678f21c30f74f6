/** Sign-out deletes every AsyncStorage key with this prefix. */
export const ACCOUNT_KEY_PREFIX = 'account.';

export const storageKeys = {
  installationMarker: 'installationMarker',
  preferences: 'preferences',
  photoPickerScreen: `${ACCOUNT_KEY_PREFIX}photoPickerScreen`,
  queryCache: `${ACCOUNT_KEY_PREFIX}queryCache`,
  recentSearches: `${ACCOUNT_KEY_PREFIX}recentSearches`,
  recentlyViewedWorks: `${ACCOUNT_KEY_PREFIX}recentlyViewedWorks`,
} as const;

export function getSendQueueKey(userId: string): string {
  return `${ACCOUNT_KEY_PREFIX}sendQueue.${userId}`;
}

/** `workId` is undefined for a work that has not been saved yet. */
export function getListingBackupKey(workId: string | undefined): string {
  return `${ACCOUNT_KEY_PREFIX}listingBackup.${workId ?? 'new'}`;
}
