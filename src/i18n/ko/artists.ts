import type { artists as english } from '../en/artists';
import type { Translation } from '../types';

export const artists: Translation<typeof english> = {
  follow: {
    follow: '팔로우',
    following: '팔로잉',
    unfollow: '팔로우 해제',
    followLabel: '{{name}} 팔로우',
    unfollowLabel: '{{name}} 팔로잉. 팔로우 해제',
    followed: '{{name}} 님의 새 작품이 올라오면 알려 드릴게요.',
    unfollowed: '{{name}} 님 팔로우를 해제했어요.',
    confirmTitle: '{{name}} 님 팔로우를 해제할까요?',
    confirmMessage: '이 목록에서 사라지고, 새 작품 알림도 오지 않아요.',
  },
  popular: {
    title: '인기 작가',
    viewer: '나',
    rank: '{{rank}}위',
    errorTitle: '작가를 불러오지 못했어요',
    emptyTitle: '아직 작가가 없어요',
    emptyMessage: '작품을 올리고 첫 번째 작가가 되어 보세요.',
  },
  following: {
    title: '팔로잉',
    latestWork: '최근 작품',
    guestTitle: '로그인하고 팔로우한 작가를 확인하세요',
    errorTitle: '팔로우한 작가를 불러오지 못했어요',
    emptyTitle: '아직 팔로우한 작가가 없어요',
    emptyMessage: '마음에 드는 작가를 팔로우하면 최근 작품을 여기에 모아 드려요.',
  },
  matchingTitle: '작가',
  noWorks: '아직 작품이 없어요',
  profile: {
    worksTab: '작품',
    reviewsTab: '후기',
    workCountLabel: '작품',
    followerCountLabel: '팔로워',
    reviewCount: '후기 {{count, number}}개',
    joined: '{{month}} 가입',
    commission: '작품 의뢰',
    edit: '프로필 수정',
    myListings: '내 작품',
    errorTitle: '프로필을 불러오지 못했어요',
    notFoundTitle: '볼 수 없는 프로필이에요',
    emptyMessage: '작품이 올라오면 팔로워에게 바로 알려 드려요.',
    ownEmptyMessage: '올린 작품이 여기에 표시돼요.',
  },
};
