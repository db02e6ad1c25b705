import { Platform } from 'react-native';

import type { IconName } from '../../ui/Icon';

/** Each platform has its own symbol for sharing. */
export const SHARE_ICON: IconName = Platform.OS === 'android' ? 'share' : 'ios-share';
