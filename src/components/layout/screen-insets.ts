import { createContext, use } from 'react';

/** The space that scrolling content must leave for the bars that float over it. */
export interface ScreenInsets {
  top: number;
  bottom: number;
  /** The height of the screen's footer while it sits on the keyboard. */
  keyboardOffset: number;
}

export const ScreenInsetsContext = createContext<ScreenInsets>({ top: 0, bottom: 0, keyboardOffset: 0 });

/** The height that the floating tab bar adds at the bottom of a tab's screen. */
export const TabBarHeightContext = createContext(0);

export function useScreenInsets(): ScreenInsets {
  return use(ScreenInsetsContext);
}
