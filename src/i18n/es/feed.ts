import type * as en from '../en';

export const feed: typeof en.feed = {
  emptyTitle: 'Aún no hay nada para ti',
  emptyMessage: 'Aquí aparecerán las noticias y encuestas de tu equipo.',
  browseCourses: 'Ver cursos',
  writePost: 'Crear publicación',
  getStarted: 'Empezar',
  points_one: 'punto',
  points_other: 'puntos',
  openCount: '{{count, number}}',
  raffles_one: 'sorteo',
  raffles_other: 'sorteos',
};
