import type { wallPreview as english } from '../en/wallPreview';
import type { Translation } from '../types';

export const wallPreview: Translation<typeof english> = {};
