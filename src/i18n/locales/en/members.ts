export const members = {
  unit: 'Unit {{unit}}',
  unconfirmed: 'E-mail not confirmed',
  approve: 'Approve',
  approveName: 'Approve {{name}}',
  approved: '{{name}} can now book',
  rejectName: 'Reject {{name}}',
  rejectTitle: 'Reject {{name}}?',
  rejectBody: 'They will be told, and can ask again after 24 hours.',
  rejectConfirm: 'Reject request',
  rejected: 'The request from {{name}} was rejected',
};
