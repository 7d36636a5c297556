import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { resolveMediaUrl, type Media } from '@/api/media.api';
import { useColors } from '@/theme/theme';
import { getAspectRatio } from './MediaImage';
import { RetryTile } from './RetryTile';
import { VideoPoster } from './VideoPoster';
import { useMediaLink } from './use-media-link';
import { usePlayback } from './use-playback';

// A renewed link counts as working once the video has played this far past the last error.
const RECOVERY_SECONDS = 5;

export interface MediaVideoProps {
  media: Media;
  shouldAutoplay?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface PlayerProps {
  uri: string;
  getStartSeconds: () => number;
  onProgress: (positionSeconds: number) => void;
  onError: () => void;
}

function Player({ uri, getStartSeconds, onProgress, onError }: PlayerProps) {
  const hasStarted = useRef(false);
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = 1;
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    } else if (status === 'readyToPlay' && !hasStarted.current) {
      hasStarted.current = true;
      player.seekBy(getStartSeconds());
    }
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => hasStarted.current && onProgress(currentTime));
  useEffect(() => {
    player.play();
  }, [player]);

  return <VideoView player={player} contentFit="contain" style={styles.video} />;
}

/** Replaces the player when its link is renewed, and resumes at the same position. */
function ResumingPlayer({ media }: { media: Media }) {
  const link = useMediaLink(media.fileId, media.url);
  const positionSeconds = useRef(0);
  const errorPositionSeconds = useRef(0);

  function handleProgress(seconds: number) {
    positionSeconds.current = seconds;
    if (Math.abs(seconds - errorPositionSeconds.current) > RECOVERY_SECONDS) {
      link.allowRenewal();
    }
  }

  function handleError() {
    errorPositionSeconds.current = positionSeconds.current;
    link.handleError();
  }

  if (link.hasFailed) {
    return <RetryTile onRetry={link.retry} />;
  }
  return (
    <Player
      key={link.attemptCount}
      uri={resolveMediaUrl(link.url, 'original')}
      getStartSeconds={() => positionSeconds.current}
      onProgress={handleProgress}
      onError={handleError}
    />
  );
}

/** An uploaded video: its poster, then its player. */
export function MediaVideo({ media, shouldAutoplay, style }: MediaVideoProps) {
  const colors = useColors();
  const playback = usePlayback(shouldAutoplay);
  const frameStyle = [styles.frame, { aspectRatio: getAspectRatio(media) }, style];

  if (!playback.isStarted) {
    return <VideoPoster media={media} onPlay={playback.start} style={frameStyle} />;
  }
  return (
    <View style={[frameStyle, { backgroundColor: colors.mediaBackground }]}>
      <ResumingPlayer key={media.fileId} media={media} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
