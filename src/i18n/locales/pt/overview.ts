import type * as english from '../en/overview';

export const overview: typeof english.overview = {
  bookedToday: 'Uso hoje',
  inQueue: 'Na fila',
  noShows: 'Faltas',

  needsYou: 'Pendências',
  allClear: 'Nenhuma pendência no momento.',
  needsFailed: 'Não foi possível carregar os pedidos e os problemas.',
  allRequests: 'Ver todos os pedidos',
  allProblems: 'Ver todos os problemas',

  occupancy: 'Ocupação de hoje',
  booked: '{{share}} do dia',
  closesAt: 'Fecha às {{time}}',
  turn: {
    none: 'Sem reservas no resto do dia',
    next: 'A seguir: {{name}}, às {{start}}',
    awaited: 'Aguardando o check-in de {{name}}',
    on: '{{name}}, até as {{end}}',
    over: '{{name}} deveria ter saído às {{end}}',
  },
  allChargers: 'Mostrar os {{total}} carregadores',
  fewerChargers: 'Mostrar menos',

  place: '{{position}}º',
  hasOffer: 'Com oferta',
  latestStart: 'Início até: {{when}}',
  wholeQueue: 'Ver a fila inteira',
  noQueue: 'Ninguém está esperando',
  noQueueHint: 'Quem não encontra horário livre pode entrar na fila e recebe o próximo que vagar.',

  lastDays: 'Últimos {{days}} dias',
  allNoShows: 'Ver todas as faltas',
};

export const setUp: typeof english.setUp = {
  title: 'Prepare a garagem',
  pitch: 'Em quatro passos, seus vizinhos já podem reservar.',
  progress: '{{done}} de {{total}} passos',
  step: {
    charger: 'Adicione um carregador',
    rules: 'Escolha as regras',
    posters: 'Imprima os cartazes',
    neighbours: 'Convide os vizinhos',
  },
  hint: {
    charger: 'Local, conector e potência.',
    rules: 'Padrão, Pernoite ou Escritório.',
    posters: 'O check-in é feito pelo QR code de cada um.',
    neighbours: 'Envie o código e aprove os pedidos.',
  },
  rulesLater:
    'Comece pelo modelo que combina com o prédio. Dá para mudar qualquer regra depois, em Ajustes.',
  useRules: 'Usar estas regras',
  rulesApplied: 'Regras definidas',
};

export const demand: typeof english.demand = {
  title: 'Demanda',
  lastWeeks: 'Últimas {{weeks}} semanas',
  pitch: 'Veja quais horários da semana lotam e se o prédio precisa de mais um carregador.',
  show: 'Ver a demanda',
  verdict: {
    tooEarly: 'Ainda é cedo para dizer',
    enough: 'Há carregadores suficientes',
    busy: 'Ainda não falta carregador',
    short: 'O prédio precisa de mais um carregador',
  },
  because: {
    tooEarly: 'Nada lotou até agora, mas é preciso um mês de uso regular para ter certeza.',
    enough: 'Costuma haver vaga, mesmo nos horários de pico.',
    busy: 'Alguns horários são disputados, mas há vaga na maior parte da semana. Confira de novo no mês que vem.',
    short: 'É comum os membros não acharem carregador livre quando precisam.',
  },
  quiet: 'Vazio',
  full: 'Lotado',
  spokenPeak: '{{weekday}} tem o pico às {{time}}, com {{share}} de ocupação.',
  spokenQuiet: '{{weekday}} não teve reservas.',
  reservations: 'Reservas',
  fullHours: 'Horas lotadas',
  unmetWishes: 'Não atendidos',
};

export const problems: typeof english.problems = {
  title: 'Problemas',
  kind: {
    broken: '{{charger}} não funciona',
    occupied: 'Vaga ocupada em {{charger}}',
    no_signal: 'Sem sinal em {{charger}}',
    dispute: 'Falta contestada em {{charger}}',
  },
  closeCharger: 'Interditar o carregador',
  resolve: 'Marcar como resolvido',
  uphold: 'Manter a falta',
  wasResolved: 'Marcado como resolvido',
  resolved: 'Resolvidos',
  none: 'Nenhum problema em aberto',
  noneHint: 'Quando um membro relata um defeito ou contesta uma falta, o relato aparece aqui.',
};

export const activity: typeof english.activity = {
  title: 'Atividades',
  none: 'Nada registrado ainda',
  noneHint: 'Tudo o que a administração aprova, altera ou cancela fica aqui por um ano.',
  did: {
    member_approved: '{{actor}} aprovou {{member}}',
    member_rejected: '{{actor}} recusou o pedido de {{member}}',
    member_removed: '{{actor}} removeu {{member}}',
    admin_appointed: '{{actor}} incluiu {{member}} na administração',
    unit_changed: '{{actor}} alterou a unidade de {{member}}',
    admin_stepped_down: '{{actor}} deixou a administração',
    admin_dismissed: '{{actor}} tirou {{member}} da administração',
    invite_code_replaced: '{{actor}} trocou o código de convite',
    details_changed: '{{actor}} alterou os dados do condomínio',
    price_changed: '{{actor}} alterou o preço do kWh',
    rules_changed: '{{actor}} alterou as regras',
    station_added: '{{actor}} adicionou a estação {{label}}',
    station_changed: '{{actor}} editou a estação {{label}}',
    station_deactivated: '{{actor}} desativou a estação {{label}}',
    station_reactivated: '{{actor}} reativou a estação {{label}}',
    charger_added: '{{actor}} adicionou o carregador {{label}}',
    charger_changed: '{{actor}} editou o carregador {{label}}',
    charger_deactivated: '{{actor}} desativou {{label}}',
    charger_reactivated: '{{actor}} reativou {{label}}',
    charger_code_replaced: '{{actor}} trocou o código de {{label}}',
    charger_closed: '{{actor}} interditou {{label}} por um período',
    charger_reopened: '{{actor}} reabriu {{label}}',
    reservation_cancelled: '{{actor}} cancelou a reserva de {{member}} em {{label}}',
    reservation_ended: '{{actor}} encerrou a reserva de {{member}} em {{label}}',
    no_show_excused: '{{actor}} abonou a falta de {{member}} em {{label}}',
    block_lifted: '{{actor}} retirou o bloqueio de {{member}}',
    problem_resolved: '{{actor}} resolveu o relato de {{member}} sobre {{label}}',
  },
};
