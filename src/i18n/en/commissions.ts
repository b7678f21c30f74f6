export const commissions = {};
