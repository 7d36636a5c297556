export const feed = {
  emptyTitle: 'Nothing for you yet',
  emptyMessage: 'News and polls for your team will show up here.',
  browseCourses: 'Browse courses',
  writePost: 'Write a post',
  getStarted: 'Get started',
  points_one: 'point',
  points_other: 'points',
  openCount: '{{count, number}} open',
  raffles_one: 'raffle',
  raffles_other: 'raffles',
};
