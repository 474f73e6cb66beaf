import { useTranslation } from "react-i18next";

import type { Look } from "../../look/look";
import { useRootState } from "../../state/hooks";
import { useFeedback } from "./useFeedback";

/**
 * Returns a function that activates a look that was just saved and confirms both. It never rejects:
 * the look is stored, so a retry of the save would store it twice.
 */
export function useActivateSavedLook(): (look: Look) => Promise<void> {
  const { t } = useTranslation();
  const activateLook = useRootState((state) => state.activateLook);
  const { showSuccess, reportFailure } = useFeedback();

  return async ({ id, name }) => {
    try {
      await activateLook(id);
      showSuccess(t("notice.saved", { name }));
    } catch (error) {
      reportFailure(error, "error.savedNotApplied", { name });
    }
  };
}
