import type { artists as english } from '../en/artists';
import type { Translation } from '../types';

export const artists: Translation<typeof english> = {};
