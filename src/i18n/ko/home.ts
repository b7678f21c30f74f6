import type { home as english } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof english> = {
  following: '팔로잉',
  transactions: '거래',
  notifications: '알림',
  endingAuctions: '마감 임박 경매',
  newWorks: '새로 올라온 작품',
  emptyTitle: '아직 작품이 없어요',
  emptyMessage: '첫 번째 작품을 걸어 보세요.',
};
