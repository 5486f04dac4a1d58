import { theme } from '@/theme/theme';

export const styleHints = {
  prose: { wordBreak: 'keep-all', overflowWrap: 'anywhere' },
  // The field draws its own focus line.
  input: { outlineStyle: 'none' },
  growingInput: { fieldSizing: 'content' },
  // A keystroke then lays out and paints one row, not a hundred.
  isolated: {
    contentVisibility: 'auto',
    containIntrinsicHeight: `auto ${theme.size.typicalRow - 2 * theme.gap.tight}px`,
  },
};
