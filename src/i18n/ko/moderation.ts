import type { moderation as english } from '../en/moderation';
import type { Translation } from '../types';

export const moderation: Translation<typeof english> = {
  targetTypes: { work: '작품', message: '메시지', user: '회원', rating: '후기' },
  categories: {
    inappropriate: '선정적·폭력적',
    harassment: '괴롭힘·혐오',
    scam: '사기',
    copiedWork: '작품 도용',
    personalInformation: '개인정보 노출',
    childSafety: '어린이에게 위험',
    spam: '스팸',
    other: '기타',
  },
  report: {
    titles: { work: '작품 신고', message: '메시지 신고', user: '회원 신고', rating: '후기 신고' },
    category: '어떤 문제인가요?',
    categoryRequired: '가장 가까운 것을 하나 골라 주세요.',
    reason: '자세한 내용',
    reasonPlaceholder: '선택 사항',
    reasonRequired: '무슨 일이 있었는지 짧게 적어 주세요.',
    privacy: '신고는 운영자만 볼 수 있어요. 상대방은 누가 신고했는지 알 수 없어요.',
    submit: '신고하기',
    success: '알려 주셔서 고마워요. 운영자가 확인할게요.',
  },
  admin: {
    title: '신고 관리',
    lists: { queue: '검토 대기', history: '처리 내역' },
    emptyStates: {
      queue: { title: '검토할 신고가 없어요', message: '새 신고는 오래된 순서로 여기에 나와요.' },
      history: { title: '처리한 신고가 없어요', message: '숨기거나 기각한 신고가 여기에 나와요.' },
    },
    readRules: '커뮤니티 규칙 보기',
    errorTitle: '신고를 불러오지 못했어요',
    moderatorsOnlyTitle: '운영자만 볼 수 있어요',
    moderatorsOnlyMessage: '신고할 내용이 있다면 그 화면에서 신고를 눌러 주세요.',
    reportCount: '대기 중인 신고 {{count, number}}건',
    owner: '작성자 {{name}}',
    reporter: '신고자 {{name}}',
    photo: '{{number}}번째 사진 열기',
    openWork: '작품 보기',
    openProfile: '프로필 보기',
    decisions: { hidden: '숨김', dismissed: '기각', restored: '복구' },
    dismiss: { label: '기각', success: '신고를 기각했어요.' },
    hide: {
      label: '숨기기',
      success: '숨겼어요. 처리 내역에서 복구할 수 있어요.',
      titles: {
        work: '‘{{title}}’ 작품을 숨길까요?',
        message: '{{name}} 님의 메시지를 숨길까요?',
        user: '{{name}} 님의 계정을 숨길까요?',
        rating: '{{name}} 님의 후기를 숨길까요?',
      },
      messages: {
        work: '진행 중인 거래와 입찰이 취소되며 되살릴 수 없어요. 판매자에게 알림이 가요.',
        message: '대화에서 사라지고, 보낸 사람에게 알림이 가요.',
        user: '프로필, 작품, 메시지가 사라지고 본인에게 알림이 가요. 진행 중인 거래와 입찰은 취소되며 되살릴 수 없어요.',
        rating: '평균 별점에서 빠지고, 작성자에게 알림이 가요.',
      },
    },
    restore: {
      label: '복구하기',
      success: '복구했어요.',
      title: '다시 보이게 할까요?',
      messages: {
        work: '판매자에게 알림이 가요. 취소된 거래와 입찰은 되살아나지 않아요.',
        message: '대화에 다시 나타나고, 보낸 사람에게 알림이 가요.',
        user: '본인에게 알림이 가요. 취소된 거래와 입찰은 되살아나지 않아요.',
        rating: '평균 별점에 다시 반영되고, 작성자에게 알림이 가요.',
      },
    },
  },
};
