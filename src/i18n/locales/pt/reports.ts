import type * as english from '../en/reports';

export const reports: typeof english.reports = {};
