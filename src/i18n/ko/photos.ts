import type { photos as english } from '../en/photos';
import type { Translation } from '../types';

export const photos: Translation<typeof english> = {
  label: '사진',
  add: '사진 추가',
  camera: '사진 찍기',
  library: '앨범에서 선택',
  preparing: '사진 준비 중',
  pickerFailed: '사진을 가져오지 못했어요. 다시 시도해 주세요.',
  unreadable: '열 수 없는 사진이 있어요. 손상됐거나 지원하지 않는 형식일 수 있어요.',
  limitExceeded: '사진이 너무 많아 앞의 {{count}}장만 추가했어요.',
  photoLabel: '{{position}}번째 사진',
  cover: '대표',
  makeCover: '대표로 지정',
  makeCoverLabel: '{{position}}번째 사진을 대표로 지정',
  removeLabel: '{{position}}번째 사진 삭제',
  retryLabel: '{{position}}번째 사진 다시 시도',
  uploading: '올리는 중 {{percent}}%',
  uploadingLabel: '{{position}}번째 사진 올리는 중',
  uploadFailed: '올리지 못했어요',
  waitForUploads: '사진이 모두 올라갈 때까지 기다려 주세요.',
  resolveFailedUploads: '올리지 못한 사진을 다시 올리거나 삭제해 주세요.',
  permission: {
    titles: { camera: '카메라 접근을 허용해 주세요', library: '사진 접근을 허용해 주세요' },
    reasons: {
      work: '구매자에게 작품을 보여 주려면 사진이 필요해요.',
      avatar: '프로필 사진을 설정하려면 접근 권한이 필요해요.',
      chat: '사진을 보내려면 접근 권한이 필요해요. 글은 권한 없이도 보낼 수 있어요.',
      commission: '참고 사진이 있으면 원하는 느낌을 작가에게 전하기 쉬워요.',
    },
    privacy: '직접 고른 사진만 올라가요.',
    notNow: '나중에',
  },
};
