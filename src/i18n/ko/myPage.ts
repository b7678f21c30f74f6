import type { myPage as english } from '../en/myPage';
import type { Translation } from '../types';

export const myPage: Translation<typeof english> = {};
