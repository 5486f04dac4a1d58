import { createContext, type ReactNode, useContext } from 'react';

import { theme } from '@/theme/theme';

/** How wide a line of text in a card is. Known before anything is drawn, so nothing is drawn twice. */
const LineWidth = createContext(Infinity);

export const useLineWidth = () => useContext(LineWidth);

type Props = { children: ReactNode };

/** For a screen or a column of this width, which holds cards. */
export function LineWidthProvider({ width, children }: Props & { width: number }) {
  return <LineWidth value={width - 2 * (theme.gap.side + theme.gap.card)}>{children}</LineWidth>;
}

/** For text that shares its line with something else. */
export function LineWidthInset({ by, children }: Props & { by: number }) {
  return <LineWidth value={useLineWidth() - by}>{children}</LineWidth>;
}
