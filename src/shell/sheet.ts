import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** `twoColumns`: on a phone on its side the content stands in two columns, and needs the width. */
type Shape = { twoColumns?: boolean };

type Sheet = Shape & { id: number; title: string; content: ReactNode; dismiss(): void };

type SheetState = {
  sheet: Sheet | null;
  visible: boolean;
  /** The system has put the sheet's window up. */
  shown: boolean;
  /** A finger is drawing in it, so it must not scroll. */
  scrollLocked: boolean;
  /** Something was drawn in it, which a palm or a stray touch beside the sheet must not throw away. */
  hasDrawing: boolean;
};

/** The last sheet stays in the store, so that it is still there to be drawn while it fades. */
export const useSheet = create<SheetState>(() => ({
  sheet: null,
  visible: false,
  shown: false,
  scrollLocked: false,
  hasDrawing: false,
}));

export const lockSheetScroll = (scrollLocked: boolean) =>
  useSheet.setState({ scrollLocked, hasDrawing: true });

let sheetCount = 0;
let lastAnswered = 0;

/** Unlike `visible`, false from the moment of the answer. */
export const isAsking = () => lastAnswered < sheetCount && useSheet.getState().visible;

/** Shows the app's one dialog. Resolves with what the content answers, or undefined when it is dismissed. */
export function ask<Answer>(
  title: string,
  render: (answer: (value?: Answer) => void) => ReactNode,
  shape?: Shape,
) {
  Keyboard.dismiss();
  return new Promise<Answer | undefined>((resolve) => {
    const id = ++sheetCount;
    function answer(value?: Answer) {
      resolve(value);
      lastAnswered = Math.max(lastAnswered, id);
      // iOS drops a modal presented while another is leaving, so a follow-up question reuses this one.
      setTimeout(() => id === sheetCount && useSheet.setState({ visible: false, shown: false }));
    }
    dismissSheet();
    useSheet.setState({
      sheet: { ...shape, id, title, content: render(answer), dismiss: () => answer() },
      visible: true,
      scrollLocked: false,
      hasDrawing: false,
    });
  });
}

export function dismissSheet() {
  const { sheet, visible } = useSheet.getState();
  if (visible) sheet?.dismiss();
}
