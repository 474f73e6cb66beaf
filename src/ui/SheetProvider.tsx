import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";

import { FlexColumn } from "./layout";
import { SheetLayer } from "./SheetLayer";
import { createSheetStore, SheetStoreContext } from "./sheetStore";

/**
 * Renders the sheets above `children`, which neither touches nor screen readers reach meanwhile.
 * The library's `BottomSheetModal` is not used: if it unmounts while opening, it stays on screen.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createSheetStore);
  const { sheetsById, removeSheet } = useStore(store);
  const sheets = Object.entries(sheetsById);
  const isCovered = sheets.length > 0;
  return (
    <SheetStoreContext value={store}>
      <FlexColumn
        aria-hidden={isCovered}
        pointerEvents={isCovered ? "none" : "auto"}
        collapsable={false}
      >
        {children}
      </FlexColumn>
      {sheets.map(([id, sheet]) => (
        <SheetLayer key={id} id={id} sheet={sheet} onClosed={removeSheet} />
      ))}
    </SheetStoreContext>
  );
}
