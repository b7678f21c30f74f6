import type { blocks as english } from '../en/blocks';
import type { Translation } from '../types';

export const blocks: Translation<typeof english> = {};
