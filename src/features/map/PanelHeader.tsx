import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useRowDensity } from '../common/useRowDensity';
import type { StreetMapStatus } from './useStreetMapStatus';

type Props = PropsWithChildren<{ title: string; icon?: IconName }>;

/** The panel's title. The children are the controls at the end of its row. */
export function PanelHeader({ title, icon, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={24} />}
      <AppText variant="headline" role="heading" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

type StatusHeaderProps = {
  status: StreetMapStatus;
  placeCount: number;
  isListOpen: boolean;
  onToggleList: () => void;
};

/** The number of places, or "Map needs internet" with a retry button, and the button that opens the list. */
export function StatusHeader({ status, placeCount, isListOpen, onToggleList }: StatusHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const isCompact = useRowDensity() === 'minimal';
  const toggleLabel = t(isListOpen ? 'map.hideList' : 'map.showList');
  const toggleIcon = isListOpen ? 'expand-more' : 'format-list-bulleted';
  const toggleIconButton = <IconButton icon={toggleIcon} color="primary" label={toggleLabel} onPress={onToggleList} />;

  if (status.phase === 'ready') {
    return (
      <PanelHeader title={t('common.placeCount', { count: placeCount })}>
        {isCompact ? (
          toggleIconButton
        ) : (
          <ActionButton
            variant="text"
            icon={toggleIcon}
            label={t('map.list')}
            accessibilityLabel={toggleLabel}
            onPress={onToggleList}
          />
        )}
      </PanelHeader>
    );
  }
  return (
    <PanelHeader
      icon={status.isUnavailable && !isCompact ? 'cloud-off' : undefined}
      title={t(status.isUnavailable ? 'map.needsInternet' : 'map.loading')}
    >
      {status.phase === 'loading' ? (
        <ActivityIndicator color={colors.primary} aria-label={t('map.loading')} style={styles.indicator} />
      ) : (
        <IconButton icon="refresh" color="primary" label={t('common.retry')} onPress={status.retry} />
      )}
      {toggleIconButton}
    </PanelHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  title: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
