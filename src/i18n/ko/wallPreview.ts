import type { wallPreview as english } from '../en/wallPreview';
import type { Translation } from '../types';

export const wallPreview: Translation<typeof english> = {
  title: '벽에 걸어 보기',
  caption: '{{size}}, {{sofaWidthCm}} cm 소파와 비교한 크기예요',
  sceneLabel: '소파 위에 걸린 {{title}}',
  unavailableTitle: '벽에 걸어 볼 수 없는 작품이에요',
  unavailableMessage: '가로와 세로 길이가 있는 평면 작품만 걸어 볼 수 있어요.',
  viewWork: '작품 보기',
  colorGroup: '벽 색상',
  colors: {
    cream: '크림색 벽',
    white: '흰색 벽',
    gray: '회색 벽',
    sage: '연녹색 벽',
    navy: '남색 벽',
  },
};
