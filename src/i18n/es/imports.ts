import type * as en from '../en';

export const imports: typeof en.imports = {
  title: 'Importar miembros',
  open: 'Importar',
  chooseFile: 'Elegir archivo CSV',
  getTemplate: 'Obtener la plantilla',
  steps: {
    choose: {
      title: 'Elige tu lista de personal',
      message:
        'Un archivo CSV con correos y nombres. También puede incluir tipo, teléfono, cumpleaños y etiquetas.',
    },
    check: {
      title: 'Revisa la vista previa',
      message: 'Nada cambia hasta que la apliques, y es seguro volver a importar un archivo.',
    },
    invite: { title: 'Invita cuando quieras', message: 'Importar no envía correos.' },
  },
  pending: {
    uploading: 'Subiendo…',
    checking: 'Revisando las filas…',
    dateOrder: 'Leyendo de nuevo los cumpleaños…',
    confirm: 'Iniciando la importación…',
    discard: 'Descartando la importación…',
    invite: 'Preparando las invitaciones…',
    durationHint: 'Un archivo grande puede tardar hasta un minuto.',
  },
  stop: {
    title: '¿Detener esta subida?',
    message: 'Tu archivo aún se está enviando o revisando. Ninguna cuenta ha cambiado.',
    confirm: 'Detener',
    cancel: 'Esperar',
  },
  chooseAgain: 'Elegir archivo',
  connectionLost:
    'Se perdió la conexión. Si el archivo llegó completo, su vista previa aparecerá pronto en “Tus importaciones”. Si no, elígelo de nuevo.',
  notImported: 'No se importó nada',
  history: 'Tus importaciones',
  noHistory: 'Aún no hay importaciones. Elige un archivo para ver su vista previa.',
  statuses: { preview: 'Por revisar', applying: 'En curso', completed: 'Importado' },
  uninvitedCount: '{{count, number}} por invitar',
  columns: {
    email: 'Correo',
    name: 'Nombre',
    firstName: 'Nombre de pila',
    lastName: 'Apellido',
    kind: 'Tipo',
    phone: 'Teléfono',
    birthday: 'Cumpleaños',
    sector: 'Sector',
    region: 'Región',
    role: 'Puesto',
    project: 'Proyecto',
  },
  preview: {
    title: 'Vista previa',
    rowCount_one: '{{count, number}} fila. Aún no ha cambiado nada.',
    rowCount_other: '{{count, number}} filas. Aún no ha cambiado nada.',
    deactivatedRows_one: '{{count, number}} sigue desactivada',
    deactivatedRows_other: '{{count, number}} siguen desactivadas',
    newTags_one: '{{count, number}} etiqueta nueva',
    newTags_other: '{{count, number}} etiquetas nuevas',
    columns: 'Columnas leídas',
    ignoredColumns: 'No leídas: {{headers}}',
    columnsNote:
      'Lo que no tiene columna en el archivo queda igual. Una importación nunca convierte a nadie en admin.',
    apply: 'Aplicar importación',
    nothingToApply: 'Nada que cambiar',
  },
  dateOrder: {
    title: '¿Qué cumpleaños es {{example}}?',
    message: 'Todos los cumpleaños del archivo se leen en este orden.',
    day_first: '{{date}} (día primero)',
    month_first: '{{date}} (mes primero)',
  },
  outcomes: {
    create: {
      title: 'Miembros nuevos',
      subtitle: 'Reciben una cuenta',
      note: 'Los cumpleaños quedan ocultos hasta que cada persona muestre el suyo. No se guarda el año de nacimiento.',
      emptyMessage: 'Este archivo no agrega a nadie.',
    },
    update: {
      title: 'Con cambios',
      subtitle: 'Reciben datos o etiquetas nuevos',
      note: 'Solo cambia lo que se muestra aquí.',
      emptyMessage: 'Este archivo no cambia los datos ni las etiquetas de nadie.',
    },
    unchanged: {
      title: 'Sin cambios',
      subtitle: 'Ya están al día',
      note: 'Estas cuentas ya coinciden con el archivo o están desactivadas.',
      emptyMessage: 'Ninguna fila coincide con una cuenta tal como está ahora.',
    },
    invalid: {
      title: 'Filas con problemas',
      subtitle: 'Se omiten',
      note: 'Estas filas se omiten. Corrígelas en tu archivo y vuelve a importarlo.',
      emptyMessage: 'No hay nada que corregir.',
    },
  },
  rows: {
    line: 'Línea {{lineNumber}}',
    unnamed: 'Sin nombre',
    change: '{{from}} → {{to}}',
    addedTag: '+ {{name}}',
    removedTag: '− {{name}}',
    staysDeactivated: 'Sigue desactivada',
    emptyTitle: 'No hay filas aquí',
  },
  missing: {
    title: 'No están en el archivo',
    subtitle: 'Siguen activos si no los marcas',
    note: 'Marca a quienes se fueron. También aparece quien tenga el correo mal escrito en el archivo. No se puede marcar a superadmins.',
    deactivationCount: '{{count, number}} por desactivar',
    selectLoaded_one: 'Marcar este',
    selectLoaded_other: 'Marcar estos {{count, number}}',
    deselectAll: 'Desmarcar todos',
    emptyTitle: 'No falta nadie',
    emptyMessage: 'Todos los miembros activos están en el archivo.',
  },
  confirm: {
    title: '¿Aplicar esta importación?',
    create_one: 'Se creará {{count, number}} cuenta.',
    create_other: 'Se crearán {{count, number}} cuentas.',
    update_one: 'Se modificará {{count, number}} cuenta.',
    update_other: 'Se modificarán {{count, number}} cuentas.',
    deactivate_one: 'Se desactivará a {{count, number}} miembro y se cerrará su sesión.',
    deactivate_other: 'Se desactivará a {{count, number}} miembros y se cerrarán sus sesiones.',
    newTags_one: 'Se creará {{count, number}} etiqueta.',
    newTags_other: 'Se crearán {{count, number}} etiquetas.',
    invalid_one: 'Se omitirá {{count, number}} fila con problemas.',
    invalid_other: 'Se omitirán {{count, number}} filas con problemas.',
    noMail: 'Todavía no se envía ningún correo.',
    apply: 'Aplicar',
  },
  discard: {
    label: 'Descartar importación',
    title: '¿Descartar esta importación?',
    message: 'Se elimina su vista previa y ninguna cuenta cambia.',
  },
  result: {
    title: 'Importación',
    applying: 'Importando…',
    progress:
      'Avance: {{completedStepCount, number}} de {{totalStepCount, number}}.\nContinúa aunque salgas.',
    completed: 'Importación terminada',
    created: 'Creadas',
    updated: 'Modificadas',
    deactivated: 'Desactivadas',
    skipped: 'Filas omitidas',
    skippedSubtitle: 'Corrígelas y vuelve a importar el archivo',
  },
  invitations: {
    waiting_one: 'Falta invitar a {{count, number}} persona',
    waiting_other: 'Falta invitar a {{count, number}} personas',
    rate: 'Se envían {{count, number}} invitaciones por minuto para que tu servidor de correo las acepte.',
    invite_one: 'Invitar a {{count, number}} persona',
    invite_other: 'Invitar a {{count, number}} personas',
    confirmTitle_one: '¿Invitar a {{count, number}} persona?',
    confirmTitle_other: '¿Invitar a {{count, number}} personas?',
    confirmMessage_one:
      'Cada persona recibe un correo que explica cómo entrar. El envío tarda hasta un minuto.',
    confirmMessage_other:
      'Cada persona recibe un correo que explica cómo entrar. El envío tarda unos {{count, number}} minutos.',
    send: 'Enviar',
    queued: { title: 'Enviando las invitaciones', subtitle: 'La última está prevista para el {{time}}' },
    released: {
      title: 'Ya se invitó a todos',
      subtitle: 'La última invitación estaba prevista para el {{time}}',
    },
  },
  problems: {
    missing_email: 'Falta el correo electrónico.',
    invalid_email: '“{{value}}” no es un correo electrónico.',
    duplicate_email: 'Este correo también está en la línea {{otherLineNumber}}. Deja una sola fila.',
    missing_name: 'Un miembro nuevo necesita un nombre, en la columna “Nombre”.',
    long_name: 'El nombre tiene más de {{lengthLimit}} caracteres.',
    invalid_kind: '“{{value}}” no es un tipo. Escribe empleado o externo.',
    invalid_phone:
      '“{{value}}” no es un teléfono. Usa números, espacios y + ( ) -, en una columna con formato de texto.',
    invalid_birthday: 'No se puede leer el cumpleaños “{{value}}”. Escríbelo como 14 mar.',
    numeric_birthday:
      'El cumpleaños es solo un número. Dale formato de fecha a la columna y guarda de nuevo.',
    impossible_birthday: 'El cumpleaños {{value}} no existe. Revisa el día, el mes y su orden.',
    long_tag: 'La etiqueta “{{value}}” tiene más de {{lengthLimit}} caracteres.',
    too_many_tags: 'Un miembro puede tener como máximo {{tagLimit}} etiquetas.',
    garbled_text: '“{{value}}” tiene caracteres dañados. Vuelve a escribirlo.',
    extra_cells:
      'Esta fila tiene más celdas que el encabezado. Pon entre comillas el texto que contenga el separador.',
    unclosed_quote: 'Hay comillas sin cerrar en esta línea, y las siguientes se mezclan con ella.',
  },
  refusals: {
    import_spreadsheet:
      'Esto es una hoja de cálculo, no un archivo CSV. En Excel, elige Archivo, Guardar como, “CSV UTF-8” y selecciona ese archivo aquí.',
    import_not_utf8:
      'Este archivo no es texto UTF-8 y los nombres se dañarían. En Excel, elige Archivo, Guardar como, “CSV UTF-8” y selecciona ese archivo aquí.',
    import_empty: 'Este archivo no tiene miembros. Agrega una fila por persona debajo del encabezado.',
    import_no_email_column:
      'Ninguna columna se llama “Email”. Agrega un encabezado como el de la plantilla y guarda como “CSV UTF-8”.',
    import_duplicate_column: 'El archivo tiene dos columnas “{{column}}”. Quita una o cámbiale el nombre.',
    import_unclosed_quote:
      'La línea {{lineNumber}} tiene comillas sueltas o sin cerrar. Corrígela y vuelve a elegir el archivo.',
    import_too_many_rows:
      'Este archivo tiene más de {{rowLimit, number}} filas. Divídelo e importa cada parte.',
    import_too_large: 'Este archivo supera {{sizeLimit}}. Quita las columnas que no necesites o divídelo.',
    import_too_many_tags:
      'Este archivo crearía demasiadas etiquetas. Revisa que las columnas de sector, región, puesto y proyecto tengan los valores correctos.',
  },
  errors: {
    import_deactivation_refused: 'Una de las cuentas marcadas cambió. Vuelve a marcar a quienes se fueron.',
  },
};
