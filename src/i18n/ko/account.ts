import type { account as english } from '../en/account';
import type { Translation } from '../types';

export const account: Translation<typeof english> = {
  title: '계정 및 데이터',
  guestTitle: '로그인하고 계정을 관리하세요',
  email: '이메일',
  birthYear: '태어난 해',
  joined: '가입일',
  changePassword: '비밀번호 변경',
  deletion: {
    title: '계정 삭제',
    heading: '계정을 삭제하면 이렇게 돼요',
    topics: {
      hidden: {
        title: '지금 바로',
        text: '프로필과 작품이 숨겨지고 모든 기기에서 로그아웃돼요. 진행 중인 거래와 입찰, 의뢰는 취소돼요.',
      },
      erased: {
        title: '7일 뒤',
        text: '프로필, 이메일 주소, 작품, 사진, 메시지, 의뢰, 후기 글을 모두 지우고 메일로 알려 드려요.',
      },
      retained: {
        title: '남는 정보',
        text: '거래 기록에는 금액, 날짜, 별점만 남고 “탈퇴한 회원”으로 표시돼요.',
      },
    },
    warning: '삭제하면 되돌릴 수 없어요. 같은 이메일로는 7일 뒤에 다시 가입할 수 있어요.',
    submit: '내 계정 삭제하기',
    confirmTitle: '계정을 삭제할까요?',
    confirmMessage: '다시 로그인하거나 데이터를 되찾을 수 없어요.',
    success: '탈퇴 처리되었어요. 데이터를 모두 지우면 메일로 알려 드릴게요.',
  },
};
