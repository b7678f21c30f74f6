export const myPage = {};
