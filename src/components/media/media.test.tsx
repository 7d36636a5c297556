import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { setApiUrl } from '@/api/client';
import { initializeI18n } from '@/i18n/i18n';
import { mockApi } from '../../../test/api-mock';
import { buildMedia } from '../../../test/fixtures/media';
import { videoPlayers } from '../../../test/video-mock';
import { MediaImage } from './MediaImage';
import { MediaVideo } from './MediaVideo';

const RETRY_LABEL = "Couldn't load. Tap to retry";

beforeEach(async () => {
  await initializeI18n();
  setApiUrl('https://api');
  mockApi('get', '/files/{id}/link', {
    url: '/media/picture?signature=second',
    expiresAt: '2027-03-10T12:10:00.000Z',
  });
});

describe('MediaImage', () => {
  function getImageSource() {
    return screen.getByLabelText('Depot').props.source;
  }

  function failImageLoad() {
    return act(async () => fireEvent(screen.getByLabelText('Depot'), 'error'));
  }

  it('loads a new link under the same cache key after the first error', async () => {
    render(<MediaImage media={buildMedia()} label="Depot" />);

    await failImageLoad();

    expect(getImageSource()).toEqual({
      uri: 'https://api/media/picture?signature=second&variant=display',
      cacheKey: 'picture.display',
    });
  });

  it('shows the retry tile after the second error', async () => {
    render(<MediaImage media={buildMedia()} label="Depot" />);
    await failImageLoad();

    await failImageLoad();

    expect(screen.getByRole('button', { name: RETRY_LABEL })).toBeOnTheScreen();
  });

  it('loads the picture again when the retry tile is pressed', async () => {
    render(<MediaImage media={buildMedia()} label="Depot" />);
    await failImageLoad();
    await failImageLoad();

    await userEvent.press(screen.getByRole('button', { name: RETRY_LABEL }));

    expect(await screen.findByLabelText('Depot')).toBeOnTheScreen();
  });

  it('loads a failed picture again when a refresh brings a new link', async () => {
    render(<MediaImage media={buildMedia()} label="Depot" />);
    await failImageLoad();
    await failImageLoad();

    screen.rerender(
      <MediaImage media={buildMedia({ url: '/media/picture?signature=third' })} label="Depot" />,
    );

    expect(getImageSource().uri).toBe('https://api/media/picture?signature=third&variant=display');
  });

  it('shows the new file in a recycled cell', () => {
    render(<MediaImage media={buildMedia()} label="Depot" />);

    screen.rerender(<MediaImage media={buildMedia({ fileId: 'other' })} label="Depot" />);

    expect(getImageSource().uri).toBe('https://api/media/other?signature=first&variant=display');
  });
});

describe('MediaVideo', () => {
  function emitPlayerEvent(eventName: string, payload: object) {
    return act(async () => videoPlayers.at(-1)?.emit(eventName, payload));
  }

  async function playUntil(currentTime: number) {
    await emitPlayerEvent('statusChange', { status: 'readyToPlay' });
    await emitPlayerEvent('timeUpdate', { currentTime });
  }

  async function startVideo() {
    render(
      <NavigationContainer>
        <MediaVideo media={buildMedia({ kind: 'video' })} />
      </NavigationContainer>,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Play video' }));
  }

  it('resumes at its position with a new link when the link expires', async () => {
    await startVideo();
    await playUntil(700);

    await emitPlayerEvent('statusChange', { status: 'error' });
    await emitPlayerEvent('statusChange', { status: 'readyToPlay' });

    expect(videoPlayers.at(-1)?.uri).toBe('https://api/media/picture?signature=second&variant=original');
    expect(videoPlayers.at(-1)?.seekBy).toHaveBeenCalledWith(700);
  });

  it('shows the retry tile when the new link fails too', async () => {
    await startVideo();
    await emitPlayerEvent('statusChange', { status: 'error' });

    await emitPlayerEvent('statusChange', { status: 'error' });

    expect(screen.getByRole('button', { name: RETRY_LABEL })).toBeOnTheScreen();
  });

  it('renews the link again when a long video outlasts the second one', async () => {
    await startVideo();
    await playUntil(700);
    await emitPlayerEvent('statusChange', { status: 'error' });
    await playUntil(1_400);

    await emitPlayerEvent('statusChange', { status: 'error' });

    expect(screen.queryByRole('button', { name: RETRY_LABEL })).toBeNull();
  });
});
