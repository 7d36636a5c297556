import type * as en from '../en';

export const shell: typeof en.shell = {
  tabs: { Feed: 'Feed', Learn: 'Cursos', Calendar: 'Agenda', Files: 'Arquivos', Store: 'Loja' },
  adminSections: {
    AdminOverview: 'Visão geral',
    AdminPosts: 'Posts',
    AdminPolls: 'Enquetes',
    AdminRaffles: 'Sorteios',
    AdminEvents: 'Eventos',
    AdminCourses: 'Cursos',
    AdminFiles: 'Arquivos',
    AdminStoreItems: 'Itens da loja',
    AdminRedemptions: 'Resgates',
    AdminModeration: 'Moderação',
    AdminMembers: 'Membros',
    AdminTags: 'Tags',
    AdminPointRules: 'Regras de pontos',
    AdminAuditLog: 'Auditoria',
    AdminCompanySettings: 'Termos e privacidade',
  },
  adminMenu: 'Menu de admin',
  backToApp: 'Voltar ao app',
  profile: 'Perfil',
  notifications: 'Notificações',
  unreadNotifications: 'Notificações, {{count, number}} para ler',
};
