import type * as english from '../en/schedule';

export const schedule: typeof english.schedule = {
  title: 'Todas as reservas',
  anyDate: 'Todo o período',
  charger: 'Carregador',
  allChargers: 'Todos os carregadores',
  searchChargers: 'Buscar por nome ou estação',
  noCharger: 'Nenhum carregador corresponde à busca.',
  status: 'Status',
  anyStatus: 'Todos os status',
  empty: 'Ainda não há reservas',
  emptyHint: 'Elas aparecem aqui assim que um membro reservar um carregador.',
  noMatch: 'Nenhuma reserva aqui',
  noMatchHint: 'Tente outro dia, carregador ou status.',
  showAll: 'Ver todas as reservas',

  someone: 'Um membro',
  offered: 'Oferecida',
  overstaying: 'Excedida',
  excused: 'Abonada',

  reservation: 'Reserva',
  fact: {
    duration: 'Duração',
    made: { manual: 'Reserva feita', smart: 'Reserva inteligente', queue: 'Oferecida pela fila' },
    checkInBy: 'Prazo do check-in',
    checkedIn: 'Check-in',
    checkedOut: 'Check-out',
    overstay: 'Tempo excedido',
    energy: 'Energia informada',
    cancelled: 'Cancelada',
    ended: 'Encerrada',
  },
  endedBy: {
    member: 'Pelo membro',
    admin: 'Pela administração',
    timeout: 'Automaticamente',
    deactivation: 'O carregador foi desativado',
    closure: 'O carregador foi interditado',
    departure: 'O membro saiu',
  },

  leaveAsItIs: 'Deixar como está',
  reasonExample: 'A garagem vai ser pintada',
  cancelReservation: {
    action: 'Cancelar reserva',
    question: 'Cancelar esta reserva?',
    consequence:
      '{{name}} vai receber um aviso com o seu motivo, e o horário fica livre para os outros.',
    confirm: 'Cancelar e avisar',
    done: 'Reserva cancelada',
  },
  endReservation: {
    action: 'Encerrar reserva',
    question: 'Encerrar esta reserva?',
    consequence:
      'O check-out é feito agora, {{name}} recebe um aviso e o carregador aparece como livre. Faça isso depois que o carro sair.',
    confirm: 'Encerrar agora',
    done: 'Reserva encerrada',
  },
  excuseNoShow: {
    action: 'Abonar falta',
    question: 'Abonar esta falta?',
    consequence:
      'Ela deixa de contar para {{name}}, e um bloqueio que dependia dela é retirado. Não dá para desfazer.',
    confirm: 'Abonar',
    done: 'Falta abonada',
  },
};
