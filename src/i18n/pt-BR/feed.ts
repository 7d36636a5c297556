import type * as en from '../en';

export const feed: typeof en.feed = {
  emptyTitle: 'Nada para você ainda',
  emptyMessage: 'Notícias e enquetes da sua equipe vão aparecer aqui.',
  browseCourses: 'Ver cursos',
  writePost: 'Escrever um post',
  getStarted: 'Começar',
  points_one: 'ponto',
  points_other: 'pontos',
  openCount: '{{count, number}}',
  raffles_one: 'sorteio',
  raffles_other: 'sorteios',
};
