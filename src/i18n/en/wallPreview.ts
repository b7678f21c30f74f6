export const wallPreview = {};
