import type * as en from '../en';

export const raffles: typeof en.raffles = {
  title: 'Sorteios',
  detailTitle: 'Sorteio',
  phases: { open: 'Abertos', ended: 'Realizados' },
  empty: {
    open: {
      title: 'Nenhum sorteio aberto',
      message: 'Quando começar um sorteio para sua equipe, ele aparece aqui.',
    },
    ended: { title: 'Nenhum sorteio realizado', message: 'Quem ganha aparece aqui depois de cada sorteio.' },
  },
  showEnded: 'Ver quem já ganhou',
  showOpen: 'Ver sorteios abertos',

  drawToday: 'Sorteio hoje',
  drawTomorrow: 'Sorteio amanhã',
  drawInDays_one: 'Sorteio em {{count, number}} dia',
  drawInDays_other: 'Sorteio em {{count, number}} dias',
  drawOn: 'Sorteio em {{date}}',
  drawnOn: 'Sorteado em {{date}}',
  cancelledOn: 'Cancelado em {{date}}',
  statuses: { drawn: 'Sorteado', cancelled: 'Cancelado' },
  drawing: 'Sorteando…',
  entryCount_one: '{{count, number}} participante',
  entryCount_other: '{{count, number}} participantes',
  noEntries: 'Sem participantes',
  prize: 'Prêmio',
  rules: 'Regras',
  freeEntry: 'Grátis, uma vez por pessoa',
  prizeLine: 'Prêmio: {{prize}}',
  drawMethod: 'Uma pessoa ganha, escolhida ao acaso',

  enter: 'Participar',
  enterForPoints_one: 'Participar · +{{count, number}} ponto',
  enterForPoints_other: 'Participar · +{{count, number}} pontos',
  actionFor: '{{action}}: {{title}}',
  entered: 'Participando',
  winner: 'Ganhou',
  winnerAfterEntry: 'Ganhou · Boa sorte na próxima',
  youWon: 'Você ganhou!',
  youWonMessage: 'Um admin vai falar com você em breve.',
  cancellationReasons: {
    admin: 'Este sorteio foi cancelado',
    no_entries: 'Cancelado: sem participantes',
  },
  pointsKept: 'Você mantém os pontos que ganhou por participar.',

  adminEmpty: {
    open: {
      title: 'Nenhum sorteio aberto',
      message: 'Ofereça um prêmio, e o sorteio acontece na hora que você escolher.',
    },
    ended: { title: 'Nenhum sorteio realizado', message: 'Sorteios realizados e cancelados ficam aqui.' },
  },
  newRaffle: 'Novo sorteio',
  editRaffle: 'Editar sorteio',
  actionsFor: 'Ações para {{title}}',
  drawNow: 'Sortear já',
  drawTitle: 'Sortear agora?',
  drawMessage_one:
    '“{{title}}” tem {{count, number}} participante. As inscrições se encerram e o sorteio não pode ser repetido.',
  drawMessage_other:
    'Uma das {{count, number}} pessoas inscritas em “{{title}}” é escolhida ao acaso. As inscrições se encerram e o sorteio não pode ser repetido.',
  drawEmptyMessage: 'Ninguém se inscreveu em “{{title}}” ainda. Sortear sem participantes cancela o sorteio.',
  drawConfirm: 'Sortear',
  winnerOf: 'Quem ganhou “{{title}}”',
  winnerContact: 'Ganhou · Dados de contato',
  email: 'E-mail',
  phone: 'Telefone',
  cancelRaffle: 'Cancelar sorteio',
  cancelTitle: 'Cancelar este sorteio?',
  cancelMessage: 'Ninguém é sorteado e não dá para reabrir. Os membros mantêm os pontos que ganharam.',
  keepRaffle: 'Manter',
  cancelled: 'Sorteio cancelado',
  deleteTitle: 'Excluir este sorteio?',
  deleteMessage:
    'Ele some para todos, com as inscrições e o resultado. Os membros mantêm os pontos que ganharam.',
  deleted: 'Sorteio excluído',

  titleLabel: 'Título',
  titlePlaceholder: 'Qual é a ocasião?',
  prizePlaceholder: 'Qual é o prêmio?',
  addPicture: 'Adicionar imagem do prêmio',
  drawTime: 'Sorteio',
  drawTimeHint: 'Nessa hora as inscrições se encerram e o sorteio é feito.',
  rulesPlaceholder: 'Deixe vazio para usar as regras padrão',
  rulesHint:
    'As regras padrão dizem que participar é grátis e que Apple e Google não são patrocinadores. Mantenha os dois pontos nas suas.',
  published: 'Sorteio publicado',

  errors: {
    already_entered: 'Você já está participando deste sorteio',
    raffle_closed: 'As inscrições deste sorteio se encerraram',
    raffle_drawn: 'Este sorteio já foi realizado',
    raffle_cancelled: 'Este sorteio foi cancelado',
  },
};
