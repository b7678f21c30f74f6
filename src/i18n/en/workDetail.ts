export const workDetail = {};
