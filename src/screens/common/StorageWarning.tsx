import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { logFailure } from "../../state/errors";
import { useRootState } from "../../state/hooks";
import { selectIsStorageUnreadable } from "../../state/selectors";
import { ActionPrompt } from "../../ui/ActionPrompt";
import { Card } from "../../ui/layout";

export function StorageWarning(): ReactNode {
  const { t } = useTranslation();
  const isStorageUnreadable = useRootState(selectIsStorageUnreadable);
  const loadStorage = useRootState((state) => state.loadStorage);

  function retryLoad(): void {
    loadStorage().catch(logFailure);
  }

  if (!isStorageUnreadable) return null;
  return (
    <Card>
      <ActionPrompt
        message={t("error.load")}
        color="error"
        actionLabel={t("action.retry")}
        onPress={retryLoad}
      />
    </Card>
  );
}
