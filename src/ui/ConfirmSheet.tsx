import type { ReactNode } from "react";

import { DialogActions, type DialogActionsProps } from "./DialogActions";
import { Sheet } from "./Sheet";
import { InlineError } from "./StatusText";
import { Text } from "./Text";

type ConfirmSheetProps = DialogActionsProps & {
  title: string;
  message: string;
  errorMessage?: string;
};

export function ConfirmSheet({
  title,
  message,
  errorMessage,
  ...actions
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={actions.onCancel}>
      <Text color="secondary">{message}</Text>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
      <DialogActions {...actions} />
    </Sheet>
  );
}
