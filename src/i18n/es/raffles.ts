import type * as en from '../en';

export const raffles: typeof en.raffles = {
  title: 'Sorteos',
  detailTitle: 'Sorteo',
  phases: { open: 'Abiertos', ended: 'Realizados' },
  empty: {
    open: {
      title: 'No hay sorteos abiertos',
      message: 'Cuando empiece un sorteo para tu equipo, aparecerá aquí.',
    },
    ended: { title: 'Aún no hay resultados', message: 'Quienes ganan aparecen aquí después de cada sorteo.' },
  },
  showEnded: 'Ver quién ha ganado',
  showOpen: 'Ver sorteos abiertos',

  drawToday: 'Sorteo hoy',
  drawTomorrow: 'Sorteo mañana',
  drawInDays_one: 'Sorteo en {{count, number}} día',
  drawInDays_other: 'Sorteo en {{count, number}} días',
  drawOn: 'Sorteo el {{date}}',
  drawnOn: 'Sorteado el {{date}}',
  cancelledOn: 'Cancelado el {{date}}',
  statuses: { drawn: 'Sorteado', cancelled: 'Cancelado' },
  drawing: 'Sorteando…',
  entryCount_one: '{{count, number}} participante',
  entryCount_other: '{{count, number}} participantes',
  noEntries: 'Sin participantes',
  prize: 'Premio',
  rules: 'Reglas',
  freeEntry: 'Gratis, una vez por persona',
  prizeLine: 'Premio: {{prize}}',
  drawMethod: 'Gana una persona, elegida al azar',

  enter: 'Participar',
  enterForPoints_one: 'Participar · +{{count, number}} punto',
  enterForPoints_other: 'Participar · +{{count, number}} puntos',
  actionFor: '{{action}}: {{title}}',
  entered: 'Ya participas',
  winner: 'Ganó',
  winnerAfterEntry: 'Ganó · Suerte para la próxima',
  youWon: '¡Ganaste!',
  youWonMessage: 'Un admin te contactará pronto.',
  cancellationReasons: {
    admin: 'Este sorteo se canceló',
    no_entries: 'Cancelado: sin participantes',
  },
  pointsKept: 'Conservas los puntos que ganaste por participar.',

  adminEmpty: {
    open: {
      title: 'No hay sorteos abiertos',
      message: 'Ofrece un premio y se sorteará a la hora que elijas.',
    },
    ended: { title: 'Aún no hay resultados', message: 'Aquí quedan los sorteos realizados y cancelados.' },
  },
  newRaffle: 'Nuevo sorteo',
  editRaffle: 'Editar sorteo',
  actionsFor: 'Acciones para {{title}}',
  drawNow: 'Sortear ya',
  drawTitle: '¿Sortear ahora?',
  drawMessage_one:
    '“{{title}}” tiene {{count, number}} participante. Se cierra la inscripción y el sorteo no se puede repetir.',
  drawMessage_other:
    'Se elige al azar a una de las {{count, number}} personas inscritas en “{{title}}”. Se cierra la inscripción y el sorteo no se puede repetir.',
  drawEmptyMessage: 'Nadie participa aún en “{{title}}”. Sortear sin participantes cancela el sorteo.',
  drawConfirm: 'Sortear',
  winnerOf: 'Quién ganó “{{title}}”',
  winnerContact: 'Ganó · Datos de contacto',
  email: 'Correo',
  phone: 'Teléfono',
  cancelRaffle: 'Cancelar sorteo',
  cancelTitle: '¿Cancelar este sorteo?',
  cancelMessage: 'Nadie gana y no se puede reabrir. Los miembros conservan los puntos que ganaron.',
  keepRaffle: 'Mantenerlo',
  cancelled: 'Sorteo cancelado',
  deleteTitle: '¿Eliminar este sorteo?',
  deleteMessage:
    'Desaparece para todos, con sus participantes y su resultado. Los miembros conservan los puntos que ganaron.',
  deleted: 'Sorteo eliminado',

  titleLabel: 'Título',
  titlePlaceholder: '¿Cuál es la ocasión?',
  prizePlaceholder: '¿Qué se gana?',
  addPicture: 'Agregar imagen del premio',
  drawTime: 'Sorteo',
  drawTimeHint: 'A esa hora se cierra la inscripción y se hace el sorteo.',
  rulesPlaceholder: 'Déjalo vacío para usar las reglas estándar',
  rulesHint:
    'Las reglas estándar dicen que participar es gratis y que Apple y Google no son patrocinadores. Mantén ambos puntos en las tuyas.',
  published: 'Sorteo publicado',

  errors: {
    already_entered: 'Ya participas en este sorteo',
    raffle_closed: 'La inscripción a este sorteo ya cerró',
    raffle_drawn: 'Este sorteo ya se realizó',
    raffle_cancelled: 'Este sorteo se canceló',
  },
};
