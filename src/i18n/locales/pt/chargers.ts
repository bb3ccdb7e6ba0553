import type * as english from '../en/chargers';

export const chargers: typeof english.chargers = {
  title: 'Estações e carregadores',
  inService: 'Ativos',
  free: 'Livres',
  bookedToday: '{{percent}} hoje',
  add: 'Adicionar',
  addTitle: 'Novos carregadores',
  posters: 'Cartazes',
  printAll: 'Imprimir todos os cartazes',
  none: 'Nenhum carregador ainda',
  noneHint: 'Diga onde fica o primeiro e qual é a potência. Os membros já poderão reservar.',
  addFirst: 'Adicionar o primeiro',
  labelExample: 'ex.: Vaga A1',
  labelHint: 'O nome que aparece no app e no cartaz.',
  labelTaken: 'Já existe um carregador chamado {{label}}.',
  powerExample: 'ex.: 7,4',
  howMany: 'Quantidade',
  addCount_one: 'Adicionar carregador',
  addCount_other: 'Adicionar {{count}} carregadores',
  added_one: 'Carregador adicionado',
  added_other: '{{count}} carregadores adicionados',
  cancels_zero: 'Nenhuma reserva será cancelada.',
  cancels_one: '{{count}} reserva será cancelada, com aviso.',
  cancels_other: '{{count}} reservas serão canceladas, todas com aviso.',
  cancelsAny: 'As próximas reservas serão canceladas, todas com aviso.',
  deactivate: {
    title: 'Desativar {{name}}?',
    body: '{{cancels}} Ninguém poderá reservar aqui até a reativação.',
    confirm: 'Desativar',
    done: '{{name}} está fora de serviço',
  },
  reactivate: {
    title: 'Reativar {{name}}?',
    body: 'Os horários livres vão primeiro para a fila. As reservas canceladas não voltam.',
    confirm: 'Reativar',
    done: '{{name}} voltou a funcionar',
  },
};

export const station: typeof english.station = {
  new: 'Nova estação',
  add: 'Adicionar estação',
  edit: 'Editar estação',
  editName: 'Editar {{name}}',
  about: 'Uma estação é um local com um ou mais carregadores, como um andar da garagem.',
  name: 'Nome da estação',
  nameExample: 'ex.: Garagem dos moradores',
  locationExample: 'ex.: Subsolo 2',
  addCharger: 'Adicionar carregador aqui',
  saved: 'Estação salva',
  deactivate: 'Desativar estação',
  reactivate: 'Reativar estação',
};

export const charger: typeof english.charger = {
  edit: 'Editar carregador',
  saved: 'Carregador salvo',
  reservations: 'Ver as reservas',
  qrOf: 'QR code de {{label}}',
  codeHint: 'Os membros leem ou digitam este código no check-in.',
  print: 'Imprimir cartaz',
  replace: 'Trocar o código',
  replaceTitle: 'Trocar o código de {{label}}?',
  replaceBody:
    'O cartaz atual para de funcionar na hora. Ninguém faz check-in até você colocar um novo.',
  replaced: 'Código trocado. Imprima o novo cartaz.',
  inactive: 'Os membros não podem reservá-lo até você reativar.',
  stationInactive: 'A estação dele, {{name}}, está desativada.',
  deactivate: 'Desativar carregador',
  reactivate: 'Reativar carregador',
};

export const closures: typeof english.closures = {
  title: 'Interdições',
  none: 'Nenhuma prevista. Interdite para manutenção ou obra, e os membros verão o motivo.',
  add: 'Interditar por um período',
  close: 'Interditar {{label}}',
  from: 'De',
  until: 'Até',
  reasonExample: 'ex.: Revisão anual',
  reasonHint: 'Aparece nos horários bloqueados.',
  confirm_zero: 'Interditar carregador',
  confirm_one: 'Interditar e cancelar {{count}} reserva',
  confirm_other: 'Interditar e cancelar {{count}} reservas',
  saved: 'Interdição salva',
  reopen: 'Reabrir',
  reopened: 'Esse período já pode ser reservado',
};

export const poster: typeof english.poster = {
  title: 'Cartazes dos carregadores, {{name}}',
  tagline: 'Plugturn. Sua vez de carregar.',
  book: 'Reserve seu horário no app Plugturn.',
  checkIn: 'Ao chegar, leia ou digite este código para o check-in.',
  checkOut: 'Ao terminar, faça o check-out e libere a vaga.',
};
