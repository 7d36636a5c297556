import { EventEmitter } from 'expo';
import { useState } from 'react';

export { View as VideoView } from 'react-native';

class FakeVideoPlayer extends EventEmitter<Record<string, (payload: object) => void>> {
  play = jest.fn();
  seekBy = jest.fn();

  constructor(readonly uri: string) {
    super();
  }
}

/** Every player that was created, oldest first. */
export const videoPlayers: FakeVideoPlayer[] = [];

export function useVideoPlayer(uri: string): FakeVideoPlayer {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(uri);
    videoPlayers.push(newPlayer);
    return newPlayer;
  });
  return player;
}
