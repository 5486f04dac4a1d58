import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/platform/textScale';
import { theme } from '@/theme/theme';

export const useLargeText = () => useTextScale((scale) => scale >= theme.textScale.large);

export const useWideScreen = () => useWindowDimensions().width >= theme.size.wideScreen;

/** A phone on its side. An upright one whose keyboard is open is as short, but not as wide. */
export function useShortScreen() {
  const { width, height } = useWindowDimensions();
  return height < theme.size.shortScreen && width >= theme.size.shortScreen;
}
