export async function createVideoPoster(videoUri: string): Promise<string> {
  const video = Object.assign(document.createElement('video'), {
    src: videoUri,
    muted: true,
    currentTime: 0.01,
  });
  await new Promise((resolve, reject) => Object.assign(video, { onseeked: resolve, onerror: reject }));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
