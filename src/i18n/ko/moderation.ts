import type { moderation as english } from '../en/moderation';
import type { Translation } from '../types';

export const moderation: Translation<typeof english> = {};
