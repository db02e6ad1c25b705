import { PortalHost, PortalProvider } from '@gorhom/portal';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpenSheetCountContext } from '../ui/openSheetCount';
import { ToastClearanceContext } from '../ui/toastClearance';
import { ToastStack } from './ToastStack';

/** Draws sheets and toasts above `children`, and hides `children` from screen readers while a sheet is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const isSheetOpen = openSheetCount > 0;
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <ToastClearanceContext value={setBottomBarHeight}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
            {children}
          </View>
          <PortalHost name="root" />
        </PortalProvider>
        <ToastStack bottomBarHeight={bottomBarHeight} isSheetOpen={isSheetOpen} />
      </ToastClearanceContext>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
