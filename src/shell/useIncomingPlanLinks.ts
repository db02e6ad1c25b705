import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { RootStackParams } from '../navigation/routes';

export function useIncomingPlanLinks(_navigationRef: NavigationContainerRefWithCurrent<RootStackParams>): void {}
