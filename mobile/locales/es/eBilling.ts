export const eBilling = {};
