import type { listings as english } from '../en/listings';
import type { Translation } from '../types';

export const listings: Translation<typeof english> = {};
