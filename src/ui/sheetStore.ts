import { omit } from "es-toolkit/object/omit";
import { createContext, type PropsWithChildren } from "react";
import { createStore, type StoreApi } from "zustand";

export const SHEET_SLIDE_DURATION_MS = 250;

export type SheetProps = PropsWithChildren<{
  title: string;
  /** Called for Back, a tap on the backdrop and a swipe down. It must unmount the sheet. */
  onClose: () => void;
  /** Leaves vertical drags to the content; the handle still closes the sheet. */
  hasDraggableContent?: boolean;
}>;

/** `isOpen` is false during the closing animation. */
export type SheetEntry = SheetProps & { isOpen: boolean };

type SheetState = {
  sheetsById: Record<string, SheetEntry>;
  showSheet: (id: string, props: SheetProps) => void;
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
};

export function createSheetStore(): StoreApi<SheetState> {
  return createStore<SheetState>((setState, getState) => {
    function setEntry(id: string, entry: SheetEntry): void {
      setState({ sheetsById: { ...getState().sheetsById, [id]: entry } });
    }
    return {
      sheetsById: {},
      showSheet: (id, props) => setEntry(id, { ...props, isOpen: true }),
      closeSheet: (id) => setEntry(id, { ...getState().sheetsById[id], isOpen: false }),
      removeSheet: (id) => setState({ sheetsById: omit(getState().sheetsById, [id]) }),
    };
  });
}

export const SheetStoreContext = createContext<StoreApi<SheetState> | null>(null);
