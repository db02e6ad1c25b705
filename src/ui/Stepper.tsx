import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

const REPEAT_INTERVAL_MILLISECONDS = 90;

type Props = {
  value: number;
  valueLabel: string;
  minimum: number;
  maximum: number;
  step: number;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
};

export function Stepper({
  value,
  valueLabel,
  minimum,
  maximum,
  step,
  decrementLabel,
  incrementLabel,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();

  function changeValue(delta: number): void {
    void selectionAsync();
    onChange(Math.min(maximum, Math.max(minimum, value + delta)));
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceMuted }]}>
      <StepButton
        icon="remove"
        label={decrementLabel}
        valueLabel={valueLabel}
        isDisabled={value <= minimum}
        onStep={() => changeValue(-step)}
      />
      <AppText variant="time" style={styles.value}>
        {valueLabel}
      </AppText>
      <StepButton
        icon="add"
        label={incrementLabel}
        valueLabel={valueLabel}
        isDisabled={value >= maximum}
        onStep={() => changeValue(step)}
      />
    </View>
  );
}

type StepButtonProps = {
  icon: 'add' | 'remove';
  label: string;
  valueLabel: string;
  isDisabled: boolean;
  onStep: () => void;
};

/** Steps once on a press and repeatedly during a long press. */
function StepButton({ icon, label, valueLabel, isDisabled, onStep }: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsHeld(false) : onStep()));

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MILLISECONDS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <TouchTarget
      aria-label={label}
      // Screen readers speak the focused control's value when it changes.
      accessibilityValue={{ text: valueLabel }}
      disabled={isDisabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} size={20} color="primary" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill },
  button: { alignItems: 'center', justifyContent: 'center' },
  value: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center' },
});
