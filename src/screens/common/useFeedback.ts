import type { ParseKeys } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { MAX_USER_LOOK_COUNT } from "../../look/limits";
import { logFailure, LookLimitError, SettingsUnavailableError } from "../../state/errors";
import { useRootState } from "../../state/hooks";

export type ErrorKey = Extract<ParseKeys, `error.${string}`>;

type Feedback = {
  showSuccess: (message: string) => void;
  /** Logs `error` and tells the user. `key` is the message for an error that has none of its own. */
  reportFailure: (error: unknown, key: ErrorKey, values?: { name: string }) => void;
};

/** Messages go to the snackbar; errors go to `showInlineError` instead if it is given. */
export function useFeedback(showInlineError?: (message: string) => void): Feedback {
  const { t } = useTranslation();
  const setNotice = useRootState((state) => state.setNotice);

  return useMemo(() => {
    function getSpecificMessage(error: unknown): string | undefined {
      if (error instanceof LookLimitError)
        return t("error.lookLimit", { max: MAX_USER_LOOK_COUNT });
      return error instanceof SettingsUnavailableError ? t("error.settings") : undefined;
    }
    return {
      showSuccess: (message) => setNotice({ message, tone: "success" }),
      reportFailure: (error, key, values) => {
        logFailure(error);
        const message = getSpecificMessage(error) ?? t(key, { ...values });
        if (showInlineError) showInlineError(message);
        else setNotice({ message, tone: "error" });
      },
    };
  }, [t, setNotice, showInlineError]);
}
