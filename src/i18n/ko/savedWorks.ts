import type { savedWorks as english } from '../en/savedWorks';
import type { Translation } from '../types';

export const savedWorks: Translation<typeof english> = {
  title: '찜한 작품',
  alertHint: '가격이 내리거나 경매 마감이 1시간 남으면 알려 드려요.',
  guestTitle: '로그인하고 찜한 작품을 확인하세요',
  emptyTitle: '아직 찜한 작품이 없어요',
  emptyMessage: '하트를 누른 작품을 여기에 모아 드려요.',
};
