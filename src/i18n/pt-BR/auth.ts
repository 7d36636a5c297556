import type * as en from '../en';

export const auth: typeof en.auth = {
  appName: 'Crewglow',
  emailTitle: 'Boas-vindas',
  emailMessage: 'Digite o e-mail que sua empresa convidou e enviaremos um código.',
  email: 'E-mail',
  emailPlaceholder: 'nome@empresa.com',
  sendCode: 'Enviar código',
  invitationOnly: 'Ainda não tem conta? Peça um convite a um admin.',
  codeTitle: 'Confira seu e-mail',
  codeMessage: 'Digite o código de 6 dígitos que enviamos para',
  code: 'Código de 6 dígitos',
  incompleteCode: 'Digite os 6 dígitos',
  signIn: 'Entrar',
  resendCountdown: 'Enviar novo código em {{time}}',
  resend: 'Enviar novo código',
  resent: 'Enviamos um novo código',
  missingMailHint: 'Não chegou? Confira o endereço e a pasta de spam.',
  changeEmail: 'Usar outro e-mail',
  connectionNeeded: 'É preciso ter conexão para entrar',
  retryInMinutes_one: 'Muitas tentativas. Tente de novo em um minuto.',
  retryInMinutes_other: 'Muitas tentativas. Tente de novo em {{count}} minutos.',
  retryInHours: 'Muitas tentativas. Tente de novo em {{count}} horas.',
  deactivatedTitle: 'Conta desativada',
  deactivatedMessage: 'Esta conta não pode mais entrar. Se for um engano, peça a um admin para reativá-la.',
  signOut: 'Sair',
  signOutTitle: 'Sair da conta?',
  signOutMessage:
    'Downloads e lembretes serão removidos deste celular. Seus pontos e seu progresso continuam salvos.',
  errors: {
    invalid_code: 'O código está errado ou expirou. Tente de novo ou peça outro.',
  },
};
