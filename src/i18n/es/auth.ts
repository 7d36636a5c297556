import type * as en from '../en';

export const auth: typeof en.auth = {
  appName: 'Crewglow',
  emailTitle: 'Te damos la bienvenida',
  emailMessage: 'Escribe el correo que invitó tu empresa y te enviaremos un código.',
  email: 'Correo electrónico',
  emailPlaceholder: 'nombre@empresa.com',
  sendCode: 'Enviar código',
  invitationOnly: '¿Aún no tienes cuenta? Pide una invitación a tu admin.',
  codeTitle: 'Revisa tu correo',
  codeMessage: 'Escribe el código de 6 dígitos que enviamos a',
  code: 'Código de 6 dígitos',
  incompleteCode: 'Escribe los 6 dígitos',
  signIn: 'Iniciar sesión',
  resendCountdown: 'Enviar otro código en {{time}}',
  resend: 'Enviar otro código',
  resent: 'Enviamos un código nuevo',
  missingMailHint: '¿No llegó? Revisa la dirección y tu carpeta de spam.',
  changeEmail: 'Usar otro correo',
  connectionNeeded: 'Necesitas conexión para iniciar sesión',
  retryInMinutes_one: 'Demasiados intentos. Vuelve a intentarlo en un minuto.',
  retryInMinutes_other: 'Demasiados intentos. Vuelve a intentarlo en {{count}} minutos.',
  retryInHours: 'Demasiados intentos. Vuelve a intentarlo en {{count}} horas.',
  deactivatedTitle: 'Cuenta desactivada',
  deactivatedMessage:
    'Esta cuenta ya no puede iniciar sesión. Si es un error, pide a tu admin que la reactive.',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Las descargas y los recordatorios se quitan de este teléfono. Conservas tus puntos y tu progreso.',
  errors: {
    invalid_code: 'El código es incorrecto o venció. Vuelve a intentarlo o pide otro.',
  },
};
