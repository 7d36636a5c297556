import { renderHook } from '@testing-library/react-native';
import { useChangedFields } from './use-changed-fields';

const EVENT = { title: 'Town hall', tagIds: ['south'], startsAt: '10:00', endsAt: '11:00' };

function renderChangedFields() {
  return renderHook((event: typeof EVENT) => useChangedFields(event, [['startsAt', 'endsAt']]), {
    initialProps: EVENT,
  });
}

describe('useChangedFields', () => {
  it('omits the fields whose values are equal', async () => {
    const { result } = await renderChangedFields();

    expect(result.current({ ...EVENT, title: 'Kick-off', tagIds: ['south'] })).toEqual({ title: 'Kick-off' });
  });

  it('keeps the whole group of a changed field', async () => {
    const { result } = await renderChangedFields();

    expect(result.current({ ...EVENT, endsAt: '12:00' })).toEqual({ startsAt: '10:00', endsAt: '12:00' });
  });

  it('compares with the values that the editor opened with', async () => {
    const { result, rerender } = await renderChangedFields();

    await rerender({ ...EVENT, title: 'Renamed by another admin' });

    expect(result.current(EVENT)).toEqual({});
  });
});
