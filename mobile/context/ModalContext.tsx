import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Counts a modal as open until the returned function is called. Null outside the navigation. */
const ModalContext = createContext<(() => () => void) | null>(null);

/** Hides the screens from screen readers while the calling sheet or dialog is mounted. */
export function useModalRegistration(): void {
  const registerModal = useContext(ModalContext);
  useEffect(() => registerModal?.(), [registerModal]);
}

/** Renders portals above its children. Android ignores aria-modal, and iOS applies it only to sibling views. */
export function ModalHost({ children }: PropsWithChildren): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, []);
  const isCovered = modalCount > 0;
  return (
    <ModalContext value={registerModal}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
