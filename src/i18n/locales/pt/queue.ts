import type * as english from '../en/queue';

export const queue: typeof english.queue = {
  title: 'Fila virtual',
  latestStart: 'Começar até',
  soonHint: 'Desligue para escolher a partir de quando.',
  alreadyFits: 'Já está livre, não precisa esperar',
  howItWorks:
    'Quando vagar um horário que sirva, avisamos você e o guardamos por {{duration}}. Vale a ordem de chegada.',
  skipped: 'Ainda não podemos oferecer um horário',
  next: 'A próxima vez é sua',
  ahead_one: '{{count}} vizinho à sua frente',
  ahead_other: '{{count}} vizinhos à sua frente',
  position: 'Sua posição',
  place: '{{position}}º',
  inLine: 'lugar na fila',
  onePlace: 'Você já está na fila. Saia dela para pedir o outro horário.',
  askedFor: 'Você pediu',
  notBefore: 'A partir de: {{when}}',
  offer: {
    title: 'É a sua vez',
    held: 'Sua vaga',
    toAccept: 'para aceitar',
    spoken: 'Sua vaga está guardada até {{time}}: {{charger}}, {{slot}}',
    checkInBy: 'Depois de aceitar, faça o check-in até {{time}}.',
    running:
      'Depois de aceitar, faça o check-in até {{time}}. O horário já começou e não pode ser cancelado.',
    accept: 'Aceitar horário',
    acceptBriefly: 'Aceitar',
    decline: 'Recusar',
  },
  leaveQueue: {
    question: 'Sair da fila?',
    consequence: 'Você perde o seu lugar. Se entrar de novo, vai para o fim da fila.',
    confirm: 'Sair da fila',
    keep: 'Manter meu lugar',
  },
  declineOffer: {
    question: 'Recusar este horário?',
    consequence: 'Ele passa para o próximo vizinho, e você sai da fila.',
    confirm: 'Recusar horário',
    keep: 'Manter a oferta',
  },
  ended: {
    left: 'Você saiu da fila',
    declined: 'Você recusou o horário',
    lapsed: 'A oferta expirou',
    unmet: 'Nada vagou a tempo',
  },
  rejoinHint: 'Ainda precisa carregar? Você pode entrar de novo, no fim da fila.',
  rejoinWith: 'Novo pedido',
  rejoin: 'Voltar para a fila',
  changeWish: 'Escolher outros horários',
};
