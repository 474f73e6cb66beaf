import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { noop } from "es-toolkit/function/noop";
import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";

import { FlexColumn } from "./layout";

type OpenSheet = { openSheetId: string | null; setOpenSheetId: (id: string | null) => void };

export const OpenSheetContext = createContext<OpenSheet>({
  openSheetId: null,
  setOpenSheetId: noop,
});

/** Hosts the sheets above `children`, which screen readers cannot reach while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheetId, setOpenSheetId] = useState<string | null>(null);
  const openSheet = useMemo(() => ({ openSheetId, setOpenSheetId }), [openSheetId]);
  return (
    <OpenSheetContext value={openSheet}>
      <BottomSheetModalProvider>
        <FlexColumn aria-hidden={openSheetId !== null} collapsable={false}>
          {children}
        </FlexColumn>
      </BottomSheetModalProvider>
    </OpenSheetContext>
  );
}
