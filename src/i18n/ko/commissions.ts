import type { commissions as english } from '../en/commissions';
import type { Translation } from '../types';

export const commissions: Translation<typeof english> = {};
