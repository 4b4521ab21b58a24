import { create } from 'zustand';

/** From the bottom of the window to the top of the focused screen's footer; null without one. */
export const useFooterOffset = create<number | null>()(() => null);

export const useToastStackHeight = create<number>()(() => 0);
