import type { workDetail as english } from '../en/workDetail';
import type { Translation } from '../types';

export const workDetail: Translation<typeof english> = {
  errorTitle: '작품을 불러오지 못했어요',
  notFoundTitle: '볼 수 없는 작품이에요',
  photo: '사진 {{total}}장 중 {{position}}번째',
  enlargePhoto: '사진 {{total}}장 중 {{position}}번째 크게 보기',
  previousPhoto: '이전 사진',
  nextPhoto: '다음 사진',
  noPhotos: '표시할 사진이 없어요',
  viewOnWall: '벽에 걸어 보기',
  medium: '재료',
  size: '크기',
  region: '지역',
  readMore: '더 읽기',
  showLess: '접기',
  moreByArtist: '이 작가의 다른 작품',
  relatedWorks: '비슷한 작품',
};
