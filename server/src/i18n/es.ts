import type { en } from './en.ts';

export const es: typeof en = {
  signInMail: {
    subject: '{{code}} es tu código de acceso a Crewglow',
    title: 'Tu código de acceso',
    instruction: 'Escribe este código en la app para iniciar sesión en {{companyName}}.',
    validity: 'Sirve una sola vez y vence en {{lifetimeMinutes}} minutos. Nunca lo compartas con nadie.',
    footer: '¿No pediste un código? Puedes ignorar este correo.',
  },
  invitationMail: {
    subject: 'Únete a {{companyName}} en Crewglow',
    title: 'Te damos la bienvenida, {{name}}',
    introduction:
      '{{companyName}} te invitó a Crewglow, la app de noticias, capacitación y recompensas de tu equipo.',
    instruction: 'Instala Crewglow en tu teléfono e inicia sesión con este correo:',
    codeNote: 'No hay contraseña. Te enviaremos un código por correo cuando inicies sesión.',
    iosLink: 'Descargar la app para iPhone',
    androidLink: 'Descargar la app para Android',
    noLinkNote: 'Pregunta a tu responsable o a Recursos Humanos de {{companyName}} dónde descargar la app.',
    footer: 'Recibiste este correo porque {{companyName}} creó una cuenta para ti.',
  },
  push: {
    titles: {
      post: 'Nueva publicación',
      must_read: 'Lectura obligatoria',
      comment: 'Nuevo comentario',
      poll: 'Nueva encuesta',
      raffle: 'Nuevo sorteo',
      raffle_win: '¡Ganaste un sorteo!',
      course: 'Nuevo curso',
      course_due: 'Un curso vence pronto',
      event_moved: 'Evento reprogramado',
      event_cancelled: 'Evento cancelado',
      redemption_approved: 'Canje aprobado',
      redemption_delivered: 'Recompensa entregada',
      redemption_rejected: 'Canje rechazado',
    },
    urgentTitle: 'Lectura urgente',
    commentsTitle: '{{commentCount}} comentarios nuevos',
    untitledBody: 'Abre Crewglow para verlo.',
    digestTitle: '{{pushCount}} notificaciones nuevas',
    digestRemainder: 'y {{omittedCount}} más',
  },
  formerMember: 'Exmiembro',
  defaultRaffleRules: [
    'Participar es gratis y no cuesta puntos. Cada persona puede participar una vez, hasta el sorteo.',
    'Se elige al azar a una persona entre los miembros activos inscritos. Quienes ven este sorteo ven el nombre de quien gana.',
    'Apple y Google no patrocinan este sorteo ni participan en él de ninguna manera.',
  ].join('\n\n'),
};
