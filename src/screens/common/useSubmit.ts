import { useEffect, useRef, useState } from "react";

import { useFeedback, type ErrorKey } from "./useFeedback";

type SubmitAction = (action: () => Promise<void>) => void;

/** Returns a function that runs an action unless one is still running, so a double tap acts once. */
export function useSubmit(onFailure: (error: unknown) => void): SubmitAction {
  const isPending = useRef(false);
  return (action) => {
    if (isPending.current) return;
    isPending.current = true;
    action()
      .catch(onFailure)
      .finally(() => {
        isPending.current = false;
      });
  };
}

/** `useSubmit` for a sheet: a failure is shown inline, or in the snackbar if the sheet has closed. */
export function useSheetSubmit(errorKey: ErrorKey): {
  submitAction: SubmitAction;
  errorMessage: string | undefined;
} {
  const [errorMessage, setErrorMessage] = useState<string>();
  const inlineFeedback = useFeedback(setErrorMessage);
  const snackbarFeedback = useFeedback();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const submitAction = useSubmit((error) => {
    const feedback = isMounted.current ? inlineFeedback : snackbarFeedback;
    feedback.reportFailure(error, errorKey);
  });

  return {
    errorMessage,
    submitAction: (action) => {
      setErrorMessage(undefined);
      submitAction(action);
    },
  };
}
