import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { TabRoutes } from '@/types/routes';

export function useTabBarHidden(hidden: boolean) {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useLayoutEffect(() => {
    if (!hidden) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, hidden]);
}
