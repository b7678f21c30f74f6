import type { consent as english } from '../en/consent';
import type { Translation } from '../types';

export const consent: Translation<typeof english> = {
  title: '보호자 동의',
  statuses: { granted: '받음', missing: '필요' },
  topics: {
    browsing: {
      title: '지금은 구경만 할 수 있어요',
      text: '어린이가 작품을 사고팔거나 대화하려면 부모님이나 돌봐 주시는 어른의 허락이 필요해요.',
    },
    asking: {
      title: '이 화면을 보여 드리세요',
      text: '허락해 주시면 아래 칸을 함께 채워요. 보호자에게 메일이 가고, 허락은 언제든 취소하실 수 있어요.',
    },
  },
  checkboxRequired: '허락을 받았다면 네모 칸을 눌러 주세요.',
  submit: '보호자에게 메일 보내기',
  success: '보호자에게 메일을 보냈어요.',
  granted: {
    title: '준비가 끝났어요',
    message:
      '이제 사고팔고 대화할 수 있어요. 돈을 보내거나 누구를 만나기 전에는 꼭 어른에게 물어보세요.',
  },
  email: {
    sentTo: '보호자에게 메일을 보낸 주소',
    change: '고치거나 다시 보내기',
    sheetTitle: '이메일 주소가 맞나요?',
    sheetMessage: '보호자와 함께 한 글자씩 확인해 보세요.',
  },
  withdrawn: {
    title: '보호자가 허락을 취소하셨어요',
    message:
      '구경은 계속할 수 있어요. 보호자와 이야기해 보세요. 메일에 있는 링크에서 다시 허락하실 수 있어요.',
  },
  notices: {
    missing: {
      title: '지금은 구경만 할 수 있어요',
      message: '보호자의 허락을 받으면 작품을 사고팔고 대화할 수 있어요.',
    },
    hidden: {
      title: '운영자가 계정을 숨겼어요',
      message: '다른 회원에게 보이지 않고 둘러보기만 할 수 있어요. 도움말에서 문의해 주세요.',
    },
  },
};
