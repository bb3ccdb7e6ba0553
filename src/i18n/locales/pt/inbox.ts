import type * as english from '../en/inbox';

export const inbox: typeof english.inbox = {
  empty: 'Nenhuma notificação ainda',
  emptyHint: 'Lembretes, ofertas da fila e avisos do seu condomínio vão chegar aqui.',
  chooseNotices: 'Escolher o que receber',
  unread: 'não lida',
  markOne: 'Marcar como lida: {{title}}',
  markAll: 'Marcar todas como lidas',
  allRead: 'Você está em dia',
  noLongerMember: 'Você não faz mais parte desse condomínio.',
  noLongerAdmin: 'Você não administra mais esse condomínio.',
  permission: {
    invitation: 'Receba um lembrete antes da sua vez, mesmo sem sinal.',
    allow: 'Ativar',
    denied: 'Notificações desativadas',
    deniedOnPhone:
      'Os avisos ainda chegam no app, mas este celular não pode lembrar você da sua vez.',
    deniedInBrowser:
      'Os avisos ainda chegam no app. Para permitir notificações, abra as configurações do site, ao lado da barra de endereço.',
    exact: 'Tocar na hora certa',
    exactHint: 'Permita “Alarmes e lembretes”, senão o Android pode atrasá-los.',
    openSettings: 'Abrir ajustes',
  },
};
