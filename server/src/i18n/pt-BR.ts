import type { en } from './en.ts';

export const ptBR: typeof en = {
  signInMail: {
    subject: '{{code}} é seu código de acesso ao Crewglow',
    title: 'Seu código de acesso',
    instruction: 'Digite este código no app para entrar em {{companyName}}.',
    validity: 'Ele vale uma vez e expira em {{lifetimeMinutes}} minutos. Nunca o compartilhe com ninguém.',
    footer: 'Não pediu um código? Pode ignorar este e-mail.',
  },
  invitationMail: {
    subject: '{{companyName}} convidou você para o Crewglow',
    title: 'Boas-vindas, {{name}}',
    introduction:
      '{{companyName}} convidou você para o Crewglow, o app de notícias, treinamentos e recompensas da sua equipe.',
    instruction: 'Instale o Crewglow no seu celular e entre com este e-mail:',
    codeNote: 'Não há senha. Enviaremos um código por e-mail quando você for entrar.',
    iosLink: 'Baixar o app para iPhone',
    androidLink: 'Baixar o app para Android',
    noLinkNote: 'Pergunte ao seu gestor ou ao RH de {{companyName}} onde baixar o app.',
    footer: 'Você recebeu este e-mail porque {{companyName}} criou uma conta para você.',
  },
  push: {
    titles: {
      post: 'Novo post',
      must_read: 'Leitura obrigatória',
      comment: 'Novo comentário',
      poll: 'Nova enquete',
      raffle: 'Novo sorteio',
      raffle_win: 'Você ganhou um sorteio!',
      course: 'Novo curso',
      course_due: 'O prazo do curso está perto',
      event_moved: 'Evento remarcado',
      event_cancelled: 'Evento cancelado',
      redemption_approved: 'Resgate aprovado',
      redemption_delivered: 'Recompensa entregue',
      redemption_rejected: 'Resgate recusado',
    },
    urgentTitle: 'Leitura urgente',
    commentsTitle: '{{commentCount}} novos comentários',
    untitledBody: 'Abra o Crewglow para ver.',
    digestTitle: '{{pushCount}} novas notificações',
    digestRemainder: 'e mais {{omittedCount}}',
  },
  formerMember: 'Ex-membro',
  defaultRaffleRules: [
    'Participar é grátis e não custa pontos. Cada pessoa pode participar uma vez, até o sorteio.',
    'Uma pessoa é escolhida ao acaso entre os membros ativos inscritos. Todos que veem este sorteio veem o nome de quem ganhou.',
    'A Apple e o Google não patrocinam este sorteio nem têm qualquer envolvimento com ele.',
  ].join('\n\n'),
};
