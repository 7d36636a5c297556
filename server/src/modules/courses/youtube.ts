const VIDEO_URL_PATTERN =
  /^https?:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\?(?:[^#\s]*&)?v=|(?:embed|shorts|live)\/))[\w-]{11}(?:[?&#/]\S*)?$/i;

export function isYoutubeVideoUrl(url: string): boolean {
  return VIDEO_URL_PATTERN.test(url);
}
