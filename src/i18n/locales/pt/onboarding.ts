import type * as english from '../en/onboarding';

export const picker: typeof english.picker = {
  title: 'Seus condomínios',
  account: 'Sua conta',
  emptyTitle: 'Você precisa de um convite',
  empty:
    'Peça o código ao administrador do prédio. Se é você quem administra, cadastre o condomínio.',
  current: 'Aberto agora',
  section: { approved: 'Escolha um para abrir', pending: 'Pedidos', refused: 'Sem acesso' },
  rejected: 'Seu pedido não foi aprovado.',
  removed: 'Um administrador removeu você.',
  mayAskAgain: 'Você já pode pedir para entrar de novo.',
  confirmTitle: 'Confirme seu e-mail',
  confirmBody: 'Assim os administradores sabem que o endereço é seu.',
  confirm: 'Confirmar',
};

export const join: typeof english.join = {
  title: 'Entrar com convite',
  typed: {
    heading: 'Digite o seu código',
    intro: 'Ele tem {{length}} letras e números. Quem fornece é o administrador do prédio.',
  },
  invited: {
    heading: 'Você recebeu um convite',
    intro: 'O código já está preenchido. Peça para entrar, e um administrador libera seu acesso.',
  },
  code: 'Código de convite',
  unitHint: 'Seu apartamento, sala ou empresa, para o administrador saber quem está pedindo.',
  shared: 'Seu nome, e-mail, unidade e placa aparecem só para os administradores.',
  submit: 'Pedir para entrar',
};

export const waiting: typeof english.waiting = {
  title: 'Seu pedido',
  pendingTitle: 'Aguardando aprovação',
  pending: 'Você pediu para entrar em {{name}}. Pode fechar o app enquanto espera.',
  sent: 'Pedido enviado',
  review: 'Um administrador analisa',
  reviewDetail: 'Já avisamos sobre o seu pedido.',
  book: 'Você começa a reservar',
  bookDetail: 'Esta tela avança sozinha.',
  rejectedTitle: 'Seu pedido não foi aprovado',
  rejected: 'Se parecer um engano, fale com o administrador de {{name}}.',
  toPicker: 'Ver seus condomínios',
  withdraw: 'Retirar pedido',
  withdrawShort: 'Retirar',
  withdrawFrom: 'Retirar seu pedido para {{name}}',
  withdrawTitle: 'Retirar seu pedido?',
  withdrawBody:
    'O administrador de {{name}} deixará de vê-lo. Para pedir de novo, você vai precisar do código de convite.',
  keep: 'Continuar aguardando',
  withdrawn: 'Pedido retirado',
  approved: 'Boas-vindas a {{name}}',
};

export const register: typeof english.register = {
  title: 'Cadastrar um condomínio',
  screenTitle: 'Novo condomínio',
  heading: 'Configure seu prédio',
  intro:
    'Você passa a administrá-lo. Depois, é só adicionar os carregadores e convidar os vizinhos.',
  type: 'Tipo',
  types: { residential: 'Residencial', commercial: 'Comercial' },
  submit: 'Cadastrar condomínio',
  done: '{{name}} foi cadastrado',
};

export const zone: typeof english.zone = {
  hint: 'As reservas seguem este horário. Ele não muda depois da primeira.',
  search: 'Buscar por cidade ou país',
  chosen: '{{offset}}, escolhido',
  noneTitle: 'Nenhum fuso encontrado',
  none: 'Tente a cidade grande mais próxima, ou o nome do país em inglês.',
};
