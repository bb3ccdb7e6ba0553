import type * as english from '../en/history';

export const history: typeof english.history = {
  show: 'Mostrar',
  filter: { all: 'Todas', completed: 'Concluídas', missed: 'Faltas', cancelled: 'Canceladas' },
  flag: {
    cancelled: 'Cancelada',
    missed: 'Falta',
    excused: 'Falta abonada',
    timedOut: 'Encerrada pelo sistema',
    over: '{{duration}} a mais',
  },
  addKwh: '+ kWh',
  addKwhTo: 'Informar kWh: {{when}}',
  bookAgain: 'Reservar de novo: {{when}}',
  none: {
    completed: 'Nenhuma recarga ainda',
    completedHint: 'Depois do check-out, cada recarga aparece aqui com os horários reais.',
    missed: 'Nenhuma falta',
    missedHint: 'Seus vizinhos podem contar com você.',
    cancelled: 'Nenhum cancelamento',
    cancelledHint: 'Se os planos mudarem, cancele antes do início. Isso nunca conta contra você.',
  },
};

export const practices: typeof english.practices = {
  title: 'Boas práticas',
  period: 'Últimos {{days}} dias',
  onTime: 'Pontualidade',
  overstay: 'Excesso médio',
  kWh: 'kWh',
  hoursSince: 'Horas por semana, desde {{date}}',
  thisWeek: 'Esta semana: {{hours}} h',
  spokenChart: 'Tempo no carregador, por semana iniciada em: {{weeks}}',
  tooLittle_one: 'Ainda há pouco histórico. Sua taxa e as dicas aparecem após mais uma recarga.',
  tooLittle_other:
    'Ainda há pouco histórico. Sua taxa e as dicas aparecem após mais {{count}} recargas.',
  tip: {
    missed_one: 'Você faltou a uma reserva. Cancelar antes do início nunca conta contra você.',
    missed_other:
      'Você faltou a {{count}} reservas. Cancelar antes do início nunca conta contra você.',
    noCheckOut_one: 'Uma recarga ficou sem check-out. O check-out libera a vaga na hora.',
    noCheckOut_other:
      '{{count}} recargas ficaram sem check-out. O check-out libera a vaga na hora.',
    overstays:
      'Você passou do horário {{count}} vezes, em média {{duration}}. Reserve um pouco mais ou estenda antes do fim.',
    arrivesLate:
      'Você fez check-in com atraso {{count}} vezes, em média {{duration}}. Começar mais tarde pode ser melhor.',
    leavesEarly:
      'Você costuma sair {{duration}} antes. Reservar {{enough}} liberaria tempo para os vizinhos.',
    noKwh_one: 'Uma recarga está sem kWh. Informe o valor para o relatório de energia ficar exato.',
    noKwh_other:
      '{{count}} recargas estão sem kWh. Informe os valores para o relatório de energia ficar exato.',
    keepItUp: '{{count}} recargas e nenhuma falta. Continue assim!',
  },
};
