import { act, renderHook } from '@testing-library/react-native';
import { TextInput, type LayoutChangeEvent } from 'react-native';
import { useInputScroll } from './use-input-scroll';

/** Renders a sheet that is 500 points high, with its focused input from 400 to 444. */
function renderSheet(coveredHeight: number) {
  const scrollTo = jest.fn();
  const input = { measureLayout: jest.fn((_content, onSuccess) => onSuccess(0, 400, 280, 44)) };
  Object.assign(TextInput.State, { currentlyFocusedInput: () => input });
  const { result } = renderHook(() => useInputScroll(coveredHeight));
  Object.assign(result.current.scrollRef, { current: { scrollTo } });
  Object.assign(result.current.contentRef, { current: {} });
  // The hook reads only the event's height.
  const layoutEvent = { nativeEvent: { layout: { height: 500 } } } as LayoutChangeEvent;
  act(() => result.current.handleViewportLayout(layoutEvent));
  jest.runOnlyPendingTimers();
  return scrollTo;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useInputScroll', () => {
  it('scrolls the input and the space for its error above the keyboard', () => {
    const scrollTo = renderSheet(260);

    expect(scrollTo.mock.calls).toEqual([[{ y: 236 }]]);
  });

  it('does not scroll without a keyboard', () => {
    const scrollTo = renderSheet(0);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
