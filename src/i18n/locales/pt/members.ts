import type * as english from '../en/members';

export const members: typeof english.members = {
  unit: 'Unidade {{unit}}',
  unconfirmed: 'E-mail não confirmado',
  approve: 'Aprovar',
  approveName: 'Aprovar {{name}}',
  approved: '{{name}} já pode reservar',
  rejectName: 'Recusar {{name}}',
  rejectTitle: 'Recusar {{name}}?',
  rejectBody: 'A pessoa será avisada e poderá pedir de novo depois de 24 horas.',
  rejectConfirm: 'Recusar pedido',
  rejected: 'O pedido de {{name}} foi recusado',
};
