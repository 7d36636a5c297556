import type * as en from '../en';

export const common: typeof en.common = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  closeSheetHint: 'Vuelve a la pantalla anterior',
  confirm: 'Confirmar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  remove: 'Quitar',
  save: 'Guardar',
  saveChanges: 'Guardar cambios',
  saved: 'Guardado',
  tryAgain: 'Reintentar',
  moreActions: 'Más acciones',
  clearSearch: 'Borrar búsqueda',
  loading: 'Cargando',
  noContactApp: 'Ninguna app de este teléfono puede abrir esto',
  everyone: 'Todos',
  pointCount_one: '{{count, number}} punto',
  pointCount_other: '{{count, number}} puntos',
  pointsEarned_one: '+{{count, number}} punto',
  pointsEarned_other: '+{{count, number}} puntos',
  percent: '{{value}}%',
  roles: { member: 'Miembro', admin: 'Admin', superadmin: 'Superadmin' },
  kinds: { employee: 'Empleado', partner: 'Externo' },
};

export const time: typeof en.time = {
  justNow: 'Ahora mismo',
  minutesAgo: 'Hace {{count}} min',
  hoursAgo: 'Hace {{count}} h',
  daysAgo: 'Hace {{count}} días',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  dateTime: '{{date}}, {{time}}',
};

export const units: typeof en.units = { kilobytes: '{{size}}\u00a0KB', megabytes: '{{size}}\u00a0MB' };

export const states: typeof en.states = {
  offlineBanner: 'Sin conexión',
  savedAt: 'Actualizado hoy, {{time}}',
  savedOn: 'Actualizado el {{date}}',
  offlineTitle: 'No tienes conexión',
  offlineMessage: 'Conéctate a internet para ver esto.',
  errorTitle: 'No se pudo cargar',
  refreshFailed: 'No se pudo actualizar',
  goneTitle: 'Ya no está disponible',
  goneMessage: 'Se eliminó o no se comparte contigo.',
  goBack: 'Volver',
  nextPageFailed: 'No se pudo cargar más',
  endOfList: 'Eso es todo',
  crashTitle: 'Algo salió mal',
  crashMessage: 'Crewglow tuvo un problema. Todo lo que ya enviaste está a salvo.',
  restart: 'Reiniciar',
};

export const forms: typeof en.forms = {
  required: 'Completa este campo',
  optionalLabel: '{{label}} (opcional)',
  tooLong: 'Usa como máximo {{limit, number}} caracteres',
  characterCount: '{{length, number}}/{{limit, number}}',
  integerRange: 'Escribe un número entero de {{min, number}} a {{max, number}}',
  chooseDate: 'Elige una fecha',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que escribiste aquí no se ha guardado.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
};

export const commonErrors: typeof en.commonErrors = {
  offline: 'No tienes conexión',
  network: 'No se pudo conectar con el servidor. Revisa tu conexión y vuelve a intentarlo.',
  timeout: 'El servidor tardó demasiado en responder. Vuelve a intentarlo.',
  unknown: 'Algo salió mal. Vuelve a intentarlo.',
  unauthenticated: 'Vuelve a iniciar sesión',
  forbidden: 'No tienes permiso para hacer esto',
  not_found: 'Esto ya no está disponible',
  invalid_input: 'No se aceptó algo de lo que escribiste. Revísalo y vuelve a intentarlo.',
  too_large: 'Esto es demasiado grande para enviarlo',
  unavailable: 'El servicio no está disponible por ahora. Vuelve a intentarlo en un momento.',
  rate_limited: 'Demasiados intentos. Espera un momento y vuelve a intentarlo.',
};
