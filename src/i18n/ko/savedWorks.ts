import type { savedWorks as english } from '../en/savedWorks';
import type { Translation } from '../types';

export const savedWorks: Translation<typeof english> = {};
