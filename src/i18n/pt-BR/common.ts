import type * as en from '../en';

export const common: typeof en.common = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  closeSheetHint: 'Volta para a tela anterior',
  confirm: 'Confirmar',
  delete: 'Excluir',
  done: 'Pronto',
  edit: 'Editar',
  remove: 'Remover',
  save: 'Salvar',
  saveChanges: 'Salvar alterações',
  saved: 'Salvo',
  tryAgain: 'Tentar de novo',
  moreActions: 'Mais ações',
  clearSearch: 'Limpar busca',
  loading: 'Carregando',
  noContactApp: 'Nenhum app deste celular abre isto',
  everyone: 'Todos',
  pointCount_one: '{{count, number}} ponto',
  pointCount_other: '{{count, number}} pontos',
  pointsEarned_one: '+{{count, number}} ponto',
  pointsEarned_other: '+{{count, number}} pontos',
  percent: '{{value}}%',
  roles: { member: 'Membro', admin: 'Admin', superadmin: 'Superadmin' },
  kinds: { employee: 'Colaborador', partner: 'Parceiro' },
};

export const time: typeof en.time = {
  justNow: 'Agora mesmo',
  minutesAgo: 'Há {{count}} min',
  hoursAgo: 'Há {{count}} h',
  daysAgo: 'Há {{count}} dias',
  yesterday: 'Ontem',
  today: 'Hoje',
  tomorrow: 'Amanhã',
  dateTime: '{{date}}, {{time}}',
};

export const units: typeof en.units = { kilobytes: '{{size}}\u00a0KB', megabytes: '{{size}}\u00a0MB' };

export const states: typeof en.states = {
  offlineBanner: 'Offline',
  savedAt: 'Atualizado às {{time}}',
  savedOn: 'Atualizado em {{date}}',
  offlineTitle: 'Você está offline',
  offlineMessage: 'Conecte-se à internet para ver isto.',
  errorTitle: 'Não foi possível carregar',
  refreshFailed: 'Não foi possível atualizar',
  goneTitle: 'Não está mais disponível',
  goneMessage: 'Isto foi removido ou não é compartilhado com você.',
  goBack: 'Voltar',
  nextPageFailed: 'Não foi possível carregar mais',
  endOfList: 'Isso é tudo',
  crashTitle: 'Algo deu errado',
  crashMessage: 'O Crewglow teve um problema. Tudo o que você já enviou está seguro.',
  restart: 'Reiniciar',
};

export const forms: typeof en.forms = {
  required: 'Preencha este campo',
  optionalLabel: '{{label}} (opcional)',
  tooLong: 'Use no máximo {{limit, number}} caracteres',
  characterCount: '{{length, number}}/{{limit, number}}',
  integerRange: 'Digite um número inteiro de {{min, number}} a {{max, number}}',
  chooseDate: 'Escolha uma data',
  discardTitle: 'Descartar as alterações?',
  discardMessage: 'O que você digitou aqui não foi salvo.',
  discard: 'Descartar',
  keepEditing: 'Continuar editando',
};

export const commonErrors: typeof en.commonErrors = {
  offline: 'Você está offline',
  network: 'Não foi possível acessar o servidor. Confira a conexão e tente de novo.',
  timeout: 'O servidor demorou para responder. Tente de novo.',
  unknown: 'Algo deu errado. Tente de novo.',
  unauthenticated: 'Entre de novo',
  forbidden: 'Você não tem permissão para fazer isso',
  not_found: 'Isto não está mais disponível',
  invalid_input: 'Algo que você digitou não foi aceito. Confira e tente de novo.',
  too_large: 'Isto é grande demais para enviar',
  unavailable: 'O serviço está indisponível no momento. Tente de novo em instantes.',
  rate_limited: 'Muitas tentativas. Espere um pouco e tente de novo.',
};
