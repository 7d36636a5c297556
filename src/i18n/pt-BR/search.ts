import type * as en from '../en';

export const search: typeof en.search = {
  title: 'Buscar',
  kindFilter: 'Tipo de resultado',
  all: 'Tudo',
  kinds: { post: 'Posts', poll: 'Enquetes', course: 'Cursos', event: 'Eventos', file_item: 'Arquivos' },
  seeAll: 'Ver tudo',
  seeAllOfKind: 'Ver tudo: {{kind}}',
  startTitle: 'O que você procura?',
  startMessage: 'Busque posts, enquetes, cursos, eventos e arquivos. Parte de uma palavra já basta.',
  recent: 'Buscas recentes',
  clearRecent: 'Limpar',
  clearRecentLabel: 'Limpar buscas recentes',
  emptyTitle: 'Nenhum resultado',
  emptyMessage: 'Nada corresponde a “{{text}}”. Confira a grafia ou use menos palavras.',
  emptyKindMessage: 'Nada em {{kind}} corresponde a “{{text}}”.',
  searchEverything: 'Buscar em tudo',
};
