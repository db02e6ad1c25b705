import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { type Conditions, type ConditionsStore, HOST_RESPONSES, LOCATION_RESPONSES } from './fakes/conditions';

/** Pressing a row selects the next of its values. */
const CONDITION_VALUES: { [Name in keyof Conditions]?: readonly Conditions[Name][] } = {
  isOffline: [false, true],
  isMetered: [false, true],
  hostResponse: HOST_RESPONSES,
  hasGuideUpdate: [false, true],
  locationResponse: LOCATION_RESPONSES,
  isStorageFull: [false, true],
  isMapCrashing: [false, true],
  fixedTime: [undefined, '2027-07-10T10:15+03:00', '2027-07-10T23:59+03:00', '2027-07-11T00:00+03:00'],
};

export function DevMenu({ conditions }: { conditions: ConditionsStore }): ReactElement | null {
  const state = useStore(conditions);
  const [isOpen, setIsOpen] = useState(false);
  if (state.isMenuHidden) return null;
  return (
    <View style={styles.menu}>
      <Pressable role="button" hitSlop={12} onPress={() => setIsOpen(!isOpen)} style={isOpen ? styles.row : styles.tab}>
        <Text style={styles.text}>{isOpen ? 'Close dev menu' : 'Dev'}</Text>
      </Pressable>
      {isOpen &&
        Object.entries(CONDITION_VALUES).map(([name, values]: [string, readonly unknown[]]) => {
          const value = state[name as keyof Conditions];
          const nextValue = values[(values.indexOf(value) + 1) % values.length];
          return (
            <Pressable
              key={name}
              role="button"
              onPress={() => conditions.setState({ [name]: nextValue })}
              style={styles.row}
            >
              <Text style={styles.text}>{`${name}: ${String(value ?? 'off')}`}</Text>
            </Pressable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    left: 0,
    bottom: 160,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#000c',
  },
  tab: { padding: 4 },
  row: { padding: 14 },
  text: { color: '#fff', fontSize: 12 },
});
