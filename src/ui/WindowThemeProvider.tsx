import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import {
  SafeAreaProvider,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { ThemeProvider } from "styled-components/native";

import { createTheme } from "./theme";

function SafeAreaThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme({ width, height, insets, fontScale }),
    [width, height, insets, fontScale],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

/** Provides the theme for the size, insets and font scale of the app's window. */
export function WindowThemeProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaProvider>
      <SafeAreaThemeProvider>{children}</SafeAreaThemeProvider>
    </SafeAreaProvider>
  );
}
