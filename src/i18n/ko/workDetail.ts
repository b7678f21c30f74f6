import type { workDetail as english } from '../en/workDetail';
import type { Translation } from '../types';

export const workDetail: Translation<typeof english> = {};
