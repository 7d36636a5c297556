import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { checkOnline } from '@/api/use-api-mutation';
import { useServices } from '@/services/services';
import type { ImageMedia } from './MediaImage';
import { RetryTile } from './RetryTile';
import { VideoPoster } from './VideoPoster';
import { usePlayback } from './use-playback';

const ASPECT_RATIO = 16 / 9;

export interface YoutubeVideoProps {
  videoId: string;
  poster?: ImageMedia;
  shouldAutoplay?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** YouTube is contacted only once the member starts the video. */
export function YoutubeVideo({ videoId, poster, shouldAutoplay, style }: YoutubeVideoProps) {
  const { YoutubePlayer } = useServices();
  const playback = usePlayback(shouldAutoplay);
  const [width, setWidth] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  function renderContent() {
    if (!playback.isStarted) {
      return (
        <VideoPoster
          media={poster}
          onPlay={() => checkOnline() && playback.start()}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (hasFailed) {
      return <RetryTile onRetry={() => setHasFailed(false)} />;
    }
    return (
      width > 0 && (
        <YoutubePlayer
          videoId={videoId}
          width={width}
          height={width / ASPECT_RATIO}
          onError={() => setHasFailed(true)}
        />
      )
    );
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={[styles.frame, style]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: ASPECT_RATIO, overflow: 'hidden' } });
