import type { transactions as english } from '../en/transactions';
import type { Translation } from '../types';

export const transactions: Translation<typeof english> = {};
