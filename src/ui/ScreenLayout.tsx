import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import { contentColumn, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<{
  /** With a back button the title is compact; on a tab's first screen it is large. */
  title?: string;
  hasBackButton?: boolean;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Buttons for the bar at the bottom. */
  footer?: ReactNode;
}>;

/** A screen with a top bar. The children fill the space between the bars and do their own scrolling. */
export function ScreenLayout({ title, hasBackButton = false, actions, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View style={[styles.topBar, !hasBackButton && styles.largeTopBar]}>
          {hasBackButton && (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
          <View style={styles.fill}>
            {title !== undefined && (
              <AppText variant={hasBackButton ? 'headline' : 'title'} role="heading" maxFontSizeMultiplier={1.2}>
                {title}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  largeTopBar: { minHeight: 68, paddingLeft: spacing.lg, paddingTop: spacing.sm },
});
