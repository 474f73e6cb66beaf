import { DarkTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useTheme } from "styled-components/native";

import { EdgePreview } from "../render/EdgePreview";
import { useRootState } from "../state/hooks";
import { selectIsOverlayRunning } from "../state/selectors";
import { SheetProvider } from "../ui/SheetProvider";

export { ErrorScreen as ErrorBoundary } from "../screens/common/ErrorScreen";

/** Puts Home under a screen that a link opens, so that Back leads there. */
export const unstable_settings = { anchor: "index" };

function InAppLight(): ReactNode {
  const look = useRootState((state) =>
    selectIsOverlayRunning(state) ? null : state.displayedLook,
  );
  const displayInfo = useRootState((state) => state.displayInfo);
  const isForeground = useRootState((state) => state.isForeground);
  return look && <EdgePreview look={look} displayInfo={displayInfo} isPaused={!isForeground} />;
}

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <SheetProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </SheetProvider>
      <InAppLight />
    </ThemeProvider>
  );
}
