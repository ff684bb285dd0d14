import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { PageParams, StackParams } from '@/constants/routes';

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function usePageParams<Page extends keyof PageParams>(): PageParams[Page] {
  return useRoute<RouteProp<PageParams, Page>>().params as PageParams[Page];
}
