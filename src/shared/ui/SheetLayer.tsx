import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const ChangeSheetCountContext = createContext<((change: 1 | -1) => void) | undefined>(undefined);

/** Counts the caller as an open sheet of the nearest `SheetLayer` while it is mounted. */
export function useSheetRegistration(): void {
  const changeSheetCount = useContext(ChangeSheetCountContext);
  useEffect(() => {
    changeSheetCount?.(1);
    return () => changeSheetCount?.(-1);
  }, [changeSheetCount]);
}

/** Draws the sheets of `children` above them. TalkBack ignores `aria-modal`, so it hides the rest. */
export function SheetLayer({ children }: { children: ReactNode }) {
  const [sheetCount, changeSheetCount] = useReducer((count, change: 1 | -1) => count + change, 0);
  return (
    <ChangeSheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </ChangeSheetCountContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
