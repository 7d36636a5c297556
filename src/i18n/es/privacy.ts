import type * as en from '../en';

export const privacy: typeof en.privacy = {
  title: 'Privacidad y cuenta',
  profileHint: 'Términos, tus datos y eliminación',
  dataTitle: 'Tus datos',

  company: {
    terms: 'Términos de uso',
    policy: 'Política de privacidad',
    contact: 'Dudas sobre tus datos',
    none: '{{company}} aún no ha agregado sus términos ni su política de privacidad.',
    offline: 'Sin conexión. Conéctate para ver los términos de la empresa.',
    loadFailed: 'No se pudieron cargar los términos de la empresa.',
  },

  terms: {
    accept: 'Acepto los términos de uso',
    required: 'Acepta los términos de uso para continuar',
    acceptedOn: 'Los aceptaste el {{date}}',
    notAccepted: 'Aún no has aceptado los términos de uso.',
    read: 'Leer',
    readLabel: 'Leer los términos de uso',
    loadFailed: 'No se pudieron cargar los términos de la empresa. Toca Continuar para reintentar.',
    acceptNow: 'Aceptar',
  },

  export: {
    title: 'Exportar mis datos',
    hint: 'Un archivo con tu perfil, comentarios, puntos y cursos',
    inProgress: 'Preparando tu archivo…',
    fileName: 'crewglow-mis-datos.json',
  },

  signOutEverywhere: {
    title: 'Cerrar todas las sesiones',
    hint: 'Para un teléfono perdido o compartido',
    confirmTitle: '¿Cerrar sesión en todos los teléfonos?',
    confirmMessage: 'También se cierra en este teléfono. Puedes volver a entrar con un código.',
    done: 'Se cerraron todas tus sesiones',
  },

  deletion: {
    screenTitle: 'Eliminar cuenta',
    removedTitle: 'Se elimina para siempre',
    keptTitle: 'Lo que se conserva',
    removed: {
      profile: 'Nombre, foto, correo, teléfono y cumpleaños',
      activity: 'Etiquetas, progreso en cursos, notificaciones y ajustes',
      rewards: 'Puntos por gastar y certificados por mostrar. Los canjes pendientes se rechazan.',
    },
    kept: {
      content: 'Publicaciones, comentarios, me gusta y votos, como “Exmiembro”',
      ledger: 'El registro de puntos y canjes, sin nombre ni notas',
    },
    confirmLabel: 'Eliminar para siempre',
    own: {
      action: 'Eliminar mi cuenta',
      hint: 'Elimina tus datos personales para siempre',
      title: '¿Eliminar tu cuenta?',
      message: 'No se puede deshacer. Para volver, necesitarás una nueva invitación.',
      exportFirst: 'Exportar mis datos antes',
      confirmTitle: '¿Eliminar tu cuenta ahora?',
      confirmMessage: 'Tu sesión se cierra en todos los teléfonos y nadie puede restaurar tu cuenta.',
      done: 'Tu cuenta se eliminó',
    },
    member: {
      action: 'Eliminar cuenta',
      hint: 'Elimina sus datos personales para siempre',
      title: '¿Eliminar a {{name}}?',
      message: 'No se puede deshacer. Si solo quieres quitarle el acceso, desactiva la cuenta.',
      confirmTitle: '¿Eliminar esta cuenta ahora?',
      confirmMessage: 'Nadie puede restaurarla. {{email}} queda libre para una nueva invitación.',
      done: 'Cuenta eliminada',
    },
  },

  settings: {
    introTitle: 'Lo que ven los miembros',
    intro:
      'Los miembros nuevos aceptan los términos al entrar por primera vez. Los términos, la política de privacidad y el contacto quedan en su perfil.',
    incomplete:
      'Agrega términos, una política de privacidad y un correo de contacto. Las tiendas de apps exigen los tres.',
    edit: 'Editar enlaces y contacto',
    linksTitle: 'Páginas web',
    contactTitle: 'Contacto',
    termsHint: 'Deben prohibir los comentarios abusivos.',
    policyHint: 'Debe abrirse sin iniciar sesión.',
    contactLabel: 'Correo de contacto',
    contactHint: 'Adonde escriben los miembros sobre sus datos o para reportar un problema.',
    urlPlaceholder: 'https://',
    invalidUrl: 'Escribe un enlace como https://empresa.com/pagina',
  },
};
