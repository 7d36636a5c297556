import { findYoutubeVideoId } from './youtube';

describe('findYoutubeVideoId', () => {
  it.each([
    'https://www.youtube.com/watch?v=abcDEF12_-3',
    'https://m.youtube.com/watch?app=desktop&v=abcDEF12_-3&t=10',
    'https://youtu.be/abcDEF12_-3?si=share',
    'https://youtube.com/shorts/abcDEF12_-3',
  ])('finds the id in %s', (url) => {
    expect(findYoutubeVideoId(url)).toBe('abcDEF12_-3');
  });

  it.each(['https://www.youtube.com/@channel', 'https://youtube.com.example.com/watch?v=abcDEF12_-3'])(
    'finds no id in %s',
    (url) => {
      expect(findYoutubeVideoId(url)).toBeUndefined();
    },
  );
});
