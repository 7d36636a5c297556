import { renderHook } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { initializeI18n } from '@/i18n/i18n';
import { ServicesContext } from '@/services/services';
import { createFakeServices } from '../../../test/fakes/services';
import { useMediaPicker } from './use-media-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(async () => ({ assets: null })) }));

describe('useMediaPicker', () => {
  it("asks for at most 100 photos at once, the limit of Android's picker", async () => {
    await initializeI18n();
    const wrapper = ({ children }: { children: ReactNode }) => (
      <ServicesContext value={createFakeServices()}>{children}</ServicesContext>
    );
    const { result } = renderHook(useMediaPicker, { wrapper });

    await result.current.pickImages(200);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 100 }));
  });
});
