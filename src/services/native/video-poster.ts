import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

const POSTER_EDGE_PIXELS = 1_280;

export async function createVideoPoster(videoUri: string): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(videoUri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: POSTER_EDGE_PIXELS,
      maxHeight: POSTER_EDGE_PIXELS,
    });
    if (!frame) {
      throw new Error(`video ${videoUri} has no frame at time 0`);
    }
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } finally {
    player.release();
  }
}
