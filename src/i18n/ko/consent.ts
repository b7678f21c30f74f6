import type { consent as english } from '../en/consent';
import type { Translation } from '../types';

export const consent: Translation<typeof english> = {};
