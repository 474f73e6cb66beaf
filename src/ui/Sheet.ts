import { use, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";

import { SheetStoreContext, type SheetProps } from "./sheetStore";
import { useBackHandler } from "./useBackHandler";

/** Shows a modal bottom sheet in `SheetProvider`. It slides in on mount and out on unmount. */
export function Sheet(props: SheetProps): null {
  const store = use(SheetStoreContext);
  if (store === null) throw new Error("SheetStoreContext has no provider above this Sheet");
  const { showSheet, closeSheet } = store.getState();
  const id = useId();

  useBackHandler(props.onClose);
  useLayoutEffect(() => showSheet(id, props), [showSheet, id, props]);
  useLayoutEffect(
    () => () => {
      Keyboard.dismiss();
      closeSheet(id);
    },
    [closeSheet, id],
  );
  return null;
}
