const VIDEO_URL_PATTERN =
  /^https?:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\?(?:[^#]*&)?v=|embed\/|shorts\/|live\/))([\w-]{11})(?![\w-])/i;

/** Returns the video id of a YouTube address, or undefined for any other text. */
export function findYoutubeVideoId(url: string): string | undefined {
  return VIDEO_URL_PATTERN.exec(url.trim())?.[1];
}
