import { useNavigation } from "expo-router";
import type { NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootStore } from "../../state/hooks";
import { selectIsDraftDirty } from "../../state/selectors";
import { ConfirmSheet } from "../../ui/ConfirmSheet";

/** Holds back any navigation away from a dirty draft until the user confirms it. */
export function DiscardPrompt(): ReactNode {
  const { t } = useTranslation();
  const store = useRootStore();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A listener, since `usePreventRemove` re-renders the navigator when the draft becomes dirty.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!selectIsDraftDirty(store.getState())) return;
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [navigation, store],
  );

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title={t("discard.title")}
      message={t("discard.body")}
      cancelLabel={t("action.keepEditing")}
      confirmLabel={t("action.discard")}
      confirmVariant="destructive"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
