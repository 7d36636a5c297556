import Constants from 'expo-constants';
import YoutubeIframe from 'react-native-youtube-iframe';
import type { YoutubePlayerProps } from '../youtube-player';

// YouTube identifies an embedding app by a referrer of the form https://<application id>.
const BASE_URL = `https://${Constants.expoConfig?.ios?.bundleIdentifier ?? Constants.expoConfig?.android?.package}`;

// On Android the web view posts the "play" message to `document`, and the player's page listens only on `window`.
const MESSAGE_FORWARDING_SCRIPT = `
  document.addEventListener('message', ({ data }) => window.dispatchEvent(new MessageEvent('message', { data })));
  true;
`;

export function YoutubePlayer({ videoId, width, height, onError }: YoutubePlayerProps) {
  return (
    <YoutubeIframe
      play
      videoId={videoId}
      width={width}
      height={height}
      // By default the library loads the player's page from its author's site.
      useLocalHTML
      baseUrlOverride={BASE_URL}
      onError={onError}
      webViewProps={{ onError, injectedJavaScript: MESSAGE_FORWARDING_SCRIPT }}
    />
  );
}
