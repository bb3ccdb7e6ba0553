import type * as english from '../en/auth';

export const welcome: typeof english.welcome = {
  language: 'Português',
  motto: 'Sua vez\nde carregar.',
  book: 'Reserve em dois toques',
  bookDetail: 'Veja os carregadores livres do prédio.',
  queue: 'Fila sem sair do sofá',
  queueDetail: 'Vagou um horário? A gente avisa.',
  scan: 'Faça check-in pelo QR',
  scanDetail: 'Sua vaga espera por você.',
  invited: 'Você recebeu um convite. Crie uma conta ou entre para aceitar.',
};

export const auth: typeof english.auth = {
  signIn: 'Entrar',
  signInHeading: 'Que bom ver você',
  signInIntro: 'Use sua senha ou peça um código.',
  forgot: 'Esqueceu a senha?',
  toSignUp: 'Primeira vez? Crie uma conta',
  signUp: 'Criar conta',
  signUpHeading: 'Vamos começar',
  signUpIntro: 'Uma só conta vale em casa e no trabalho.',
  passwordHint: 'Pelo menos {{length}} caracteres.',
  createAccount: 'Criar minha conta',
  toSignIn: 'Já tem conta? Entre',
  or: 'ou',
  useCode: 'Receber código por e-mail',
  nameTitle: 'Quase lá',
  nameHeading: 'Qual é o seu nome?',
  nameIntro: 'O administrador do prédio vê seu nome quando você pede para entrar.',
  continue: 'Continuar',
};

export const emailCode: typeof english.emailCode = {
  signIn: {
    title: 'Entrar com código',
    heading: 'Sem precisar de senha',
    intro: 'Você recebe um código por e-mail. Se for sua primeira vez, ele também cria sua conta.',
    submit: 'Entrar',
  },
  reset: {
    title: 'Redefinir a senha',
    heading: 'Escolha uma nova senha',
    intro:
      'Você recebe um código por e-mail para confirmar. Seus outros aparelhos serão desconectados.',
    newPassword: 'Nova senha',
    submit: 'Alterar senha',
    done: 'Senha alterada',
  },
  confirm: { title: 'Confirme seu e-mail', submit: 'Confirmar', done: 'E-mail confirmado' },
  passwordRemoved: {
    heading: 'A senha antiga foi removida',
    intro:
      'Este endereço tinha uma senha, mas nunca foi confirmado, então outra pessoa pode tê-la criado. Agora a conta é só sua.',
    tip: 'Continue entrando com códigos ou crie uma nova senha em “Esqueceu a senha?” na próxima vez que entrar.',
  },
  send: 'Enviar código',
  heading: 'Veja seu e-mail',
  intro: 'Procure um código de {{length}} dígitos em {{email}}.',
  tip: 'O código vale uma vez, por {{minutes}} minutos. Se não chegar, veja a caixa de spam.',
  resend: 'Enviar novo código',
  resendIn: 'Enviar novo código em {{seconds}} s',
  resent: 'Um novo código está a caminho',
  changeAddress: 'Usar outro endereço',
};
