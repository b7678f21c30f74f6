export const savedWorks = {};
