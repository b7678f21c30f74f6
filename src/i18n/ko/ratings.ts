import type { ratings as english } from '../en/ratings';
import type { Translation } from '../types';

export const ratings: Translation<typeof english> = {
  title: '거래 평가',
  rate: '{{name}} 님 평가하기',
  edit: '내 평가 수정',
  guestTitle: '로그인하고 거래를 평가하세요',
  question: '{{name}} 님과의 거래는 어땠나요?',
  starsLabel: '별점',
  starsPrompt: '별을 눌러 주세요',
  starsRequired: '별점을 골라 주세요.',
  levels: {
    poor: '별로예요',
    fair: '아쉬워요',
    okay: '보통이에요',
    good: '좋아요',
    excellent: '최고예요',
  },
  comment: '후기 (선택)',
  placeholders: {
    buyer: '작품과 포장, 응대는 어땠나요?',
    seller: '결제와 연락은 어땠나요?',
  },
  newHint: '평가는 상대방 프로필에 공개돼요. 7일 동안 수정할 수 있어요.',
  editHint: '{{date}}까지 수정할 수 있어요.',
  submit: '평가 남기기',
  success: '평가를 저장했어요. 고맙습니다.',
  closedTitle: '지금은 평가할 수 없는 거래예요',
  closedMessage: '평가는 거래가 완료된 뒤에 남길 수 있고, 7일 동안 수정할 수 있어요.',
  ownRating: '내가 남긴 평가',
  receivedRating: '{{name}} 님이 남긴 평가',
  hidden: '운영자가 숨긴 평가라서 나에게만 보여요.',
  report: '{{name}} 님의 후기 신고',
  emptyTitle: '아직 후기가 없어요',
  emptyMessage: '거래가 완료되면 후기가 여기에 모여요.',
  errorTitle: '후기를 불러오지 못했어요',
};
