import type { ratings as english } from '../en/ratings';
import type { Translation } from '../types';

export const ratings: Translation<typeof english> = {};
