import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

type Props = { label: string; description?: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ label, description, isOn, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      label={label}
      description={description}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.primary, false: colors.outline }}
            thumbColor={colors.onScrim}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
