import { getNotificationAppearance } from './appearance';

describe('getNotificationAppearance', () => {
  it('returns the bell for a kind that only a newer server knows', () => {
    expect(getNotificationAppearance('survey')).toEqual({ icon: 'notifications', tone: 'accent' });
  });
});
