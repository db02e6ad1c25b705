import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
