import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/platform/textScale';
import { theme } from '@/theme/theme';

export const useLargeText = () => useTextScale((scale) => scale >= theme.textScale.large);

export const useWideScreen = () => useWindowDimensions().width >= theme.size.wideScreen;
