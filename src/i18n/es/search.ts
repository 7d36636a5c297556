import type * as en from '../en';

export const search: typeof en.search = {
  title: 'Buscar',
  kindFilter: 'Tipo de resultado',
  all: 'Todo',
  kinds: {
    post: 'Publicaciones',
    poll: 'Encuestas',
    course: 'Cursos',
    event: 'Eventos',
    file_item: 'Archivos',
  },
  seeAll: 'Ver todo',
  seeAllOfKind: 'Ver todo: {{kind}}',
  startTitle: '¿Qué estás buscando?',
  startMessage: 'Busca publicaciones, encuestas, cursos, eventos y archivos. Basta con parte de una palabra.',
  recent: 'Búsquedas recientes',
  clearRecent: 'Borrar',
  clearRecentLabel: 'Borrar búsquedas recientes',
  emptyTitle: 'Sin resultados',
  emptyMessage: 'Nada coincide con “{{text}}”. Revisa la ortografía o usa menos palabras.',
  emptyKindMessage: 'Nada en {{kind}} coincide con “{{text}}”.',
  searchEverything: 'Buscar en todo',
};
