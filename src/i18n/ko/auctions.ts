import type { auctions as english } from '../en/auctions';
import type { Translation } from '../types';

export const auctions: Translation<typeof english> = {};
