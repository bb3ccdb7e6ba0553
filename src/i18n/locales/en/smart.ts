export const smart = {};
