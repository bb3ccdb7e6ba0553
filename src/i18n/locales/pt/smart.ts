import type * as english from '../en/smart';

export const smart: typeof english.smart = {
  when: 'Quando',
  preset: { soon: 'O quanto antes', tonight: 'Esta noite', tomorrow: 'Amanhã' },
  adjust: 'Ajustar horários',
  reset: 'Recomeçar',
  earliestStart: 'Começar a partir de',
  latestEnd: 'Terminar até',
  dayOf: '{{label}}, dia: {{day}}',
  dayUsedUp: '{{day}} ficou de fora porque você já atingiu o limite diário.',
  anyConnector: 'Qualquer',
  reason: {
    earliest: 'Começa mais cedo',
    later: '{{duration}} depois',
    usual: 'Sua vaga de sempre',
  },
  book: 'Reservar',
  bookSlot: 'Reservar {{charger}}, {{slot}}',
  noFit: 'Sem horário. Entrar na fila?',
  noFitHint: 'Quando um horário assim fica livre, ele é oferecido primeiro à fila.',
  atLimit: 'Você está no seu limite',
  blocked: 'Reservas bloqueadas por enquanto',
};
