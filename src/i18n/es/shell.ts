import type * as en from '../en';

export const shell: typeof en.shell = {
  tabs: { Feed: 'Inicio', Learn: 'Cursos', Calendar: 'Agenda', Files: 'Archivos', Store: 'Tienda' },
  adminSections: {
    AdminOverview: 'Resumen',
    AdminPosts: 'Publicaciones',
    AdminPolls: 'Encuestas',
    AdminRaffles: 'Sorteos',
    AdminEvents: 'Eventos',
    AdminCourses: 'Cursos',
    AdminFiles: 'Archivos',
    AdminStoreItems: 'Artículos',
    AdminRedemptions: 'Canjes',
    AdminModeration: 'Moderación',
    AdminMembers: 'Miembros',
    AdminTags: 'Etiquetas',
    AdminPointRules: 'Reglas de puntos',
    AdminAuditLog: 'Auditoría',
    AdminCompanySettings: 'Términos y privacidad',
  },
  adminMenu: 'Menú de admin',
  backToApp: 'Volver a la app',
  profile: 'Perfil',
  notifications: 'Notificaciones',
  unreadNotifications: 'Notificaciones, {{count, number}} sin leer',
};
