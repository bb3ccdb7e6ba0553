export const chargers = {};
