import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Box } from "./scene";

export function ClipView({ box, children }: { box: Box; children: ReactNode }): ReactElement {
  const { x, y, width, height } = box;
  return (
    <View style={{ position: "absolute", left: x, top: y, width, height, overflow: "hidden" }}>
      {children}
    </View>
  );
}
