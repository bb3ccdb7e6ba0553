import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  details: 'Dados do condomínio',
  detailsSaved: 'Dados salvos',
  rulesHint: '{{preset}} · até {{duration}}',
  ownRules: 'Personalizadas',
  records: 'Registros',
  UsageReport: { title: 'Relatório de uso', hint: 'Horas e energia por unidade' },
  Problems: { title: 'Problemas', hint: 'O que os membros relataram' },
  Activity: { title: 'Atividades', hint: 'O que cada administrador fez' },
  you: 'Você',
  account: 'Conta',
  accountHint: 'Perfil, notificações e sessão',
  switch: 'Trocar de condomínio',
  leave: 'Sair do condomínio',
  leaveHint: 'Outro administrador precisa ficar',
  close: 'Encerrar condomínio',
  closeHint: 'Você é o único membro',
  closeTitle: 'Encerrar {{name}}?',
  closeBody:
    'Todos os dados serão apagados: estações, carregadores, regras, pedidos de entrada e todas as reservas. Não dá para desfazer.',
  closeConfirm: 'Encerrar e apagar tudo',
  closed: 'Condomínio encerrado: {{name}}',
};
