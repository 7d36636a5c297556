import type * as en from '../en';

export const privacy: typeof en.privacy = {
  title: 'Privacidade e conta',
  profileHint: 'Termos, seus dados e exclusão',
  dataTitle: 'Seus dados',

  company: {
    terms: 'Termos de uso',
    policy: 'Política de privacidade',
    contact: 'Dúvidas sobre seus dados',
    none: '{{company}} ainda não adicionou os termos nem a política de privacidade.',
    offline: 'Você está offline. Conecte-se para ver os termos da empresa.',
    loadFailed: 'Não foi possível carregar os termos da empresa.',
  },

  terms: {
    accept: 'Aceito os termos de uso',
    required: 'Aceite os termos de uso para continuar',
    acceptedOn: 'Você aceitou em {{date}}',
    notAccepted: 'Você ainda não aceitou os termos de uso.',
    read: 'Ler',
    readLabel: 'Ler os termos de uso',
    loadFailed: 'Não foi possível carregar os termos da empresa. Toque em Continuar para tentar de novo.',
    acceptNow: 'Aceitar',
  },

  export: {
    title: 'Exportar meus dados',
    hint: 'Um arquivo com seu perfil, comentários, pontos e cursos',
    inProgress: 'Preparando seu arquivo…',
    fileName: 'crewglow-meus-dados.json',
  },

  signOutEverywhere: {
    title: 'Sair de todos os celulares',
    hint: 'Para um celular perdido ou compartilhado',
    confirmTitle: 'Sair de todos os celulares?',
    confirmMessage: 'Você também sai deste celular. Dá para entrar de novo com um código.',
    done: 'Você saiu de todos os celulares',
  },

  deletion: {
    screenTitle: 'Excluir conta',
    removedTitle: 'Removido para sempre',
    keptTitle: 'O que fica',
    removed: {
      profile: 'Nome, foto, e-mail, telefone e aniversário',
      activity: 'Tags, progresso nos cursos, notificações e ajustes',
      rewards: 'Pontos para gastar e certificados para mostrar. Resgates pendentes são recusados.',
    },
    kept: {
      content: 'Posts, comentários, curtidas e votos, como “Ex-membro”',
      ledger: 'O registro de pontos e resgates, sem nome nem observações',
    },
    confirmLabel: 'Excluir para sempre',
    own: {
      action: 'Excluir minha conta',
      hint: 'Remove seus dados pessoais para sempre',
      title: 'Excluir sua conta?',
      message: 'Não é possível desfazer. Para voltar, você precisará de um novo convite.',
      exportFirst: 'Exportar meus dados antes',
      confirmTitle: 'Excluir sua conta agora?',
      confirmMessage: 'Você sai de todos os celulares, e ninguém pode restaurar sua conta.',
      done: 'Sua conta foi excluída',
    },
    member: {
      action: 'Excluir conta',
      hint: 'Remove os dados pessoais para sempre',
      title: 'Excluir {{name}}?',
      message: 'Não é possível desfazer. Para só cortar o acesso, desative a conta.',
      confirmTitle: 'Excluir esta conta agora?',
      confirmMessage: 'Ninguém pode restaurá-la. {{email}} fica livre para um novo convite.',
      done: 'Conta excluída',
    },
  },

  settings: {
    introTitle: 'O que os membros veem',
    intro:
      'Novos membros aceitam os termos no primeiro acesso. Os termos, a política de privacidade e o contato ficam no perfil deles.',
    incomplete:
      'Adicione termos, política de privacidade e um e-mail de contato. As lojas de apps exigem os três.',
    edit: 'Editar links e contato',
    linksTitle: 'Páginas na web',
    contactTitle: 'Contato',
    termsHint: 'Devem proibir comentários abusivos.',
    policyHint: 'Deve abrir sem login.',
    contactLabel: 'E-mail de contato',
    contactHint: 'Para onde os membros escrevem sobre seus dados ou relatam um problema.',
    urlPlaceholder: 'https://',
    invalidUrl: 'Digite um link como https://empresa.com/pagina',
  },
};
