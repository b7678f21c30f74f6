import type { blocks as english } from '../en/blocks';
import type { Translation } from '../types';

export const blocks: Translation<typeof english> = {
  title: '차단한 회원',
  block: '차단하기',
  unblock: '차단 해제',
  unblockUser: '{{name}} 님 차단 해제',
  confirmTitle: '{{name}} 님을 차단할까요?',
  confirmMessage:
    '서로 메시지를 보낼 수 없고, 상대는 작품을 의뢰하거나 구매할 수 없어요. 진행 중인 거래는 한쪽이 취소할 때까지 유지돼요.',
  blocked: '{{name}} 님을 차단했어요.',
  unblocked: '{{name}} 님의 차단을 해제했어요.',
  explanation: '차단한 회원은 나에게 메시지를 보내거나 작품을 의뢰하고 구매할 수 없어요.',
  guestTitle: '로그인하고 차단한 회원을 확인하세요',
  errorTitle: '차단한 회원을 불러오지 못했어요',
  emptyTitle: '차단한 회원이 없어요',
  emptyMessage: '채팅이나 프로필의 메뉴에서 차단할 수 있어요.',
  openMessages: '메시지로 가기',
};
