import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_NAME_LENGTH } from "../../look/limits";
import { countCodePoints, getNameError, normalizeName } from "../../look/names";
import { DialogActions } from "../../ui/DialogActions";
import { Column } from "../../ui/layout";
import { Sheet } from "../../ui/Sheet";
import { InlineError } from "../../ui/StatusText";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { useSheetSubmit } from "./useSubmit";

type NameFormProps = {
  initialName: string;
  saveErrorMessage?: string;
  onSave: (name: string) => void;
  onCancel: () => void;
};

// The text lives inside the sheet, whose props arrive one render too late for a controlled input.
function NameForm({ initialName, saveErrorMessage, onSave, onCancel }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = normalizeName(text);
  const nameError = getNameError(name);
  const visibleError = nameError === "empty" && !wasSubmitted ? null : nameError;

  function submitName(): void {
    setWasSubmitted(true);
    if (nameError === null) onSave(name);
  }

  return (
    <>
      <TextField
        label={t("name.label")}
        value={text}
        errorMessage={
          visibleError ? t(`name.${visibleError}`, { max: MAX_NAME_LENGTH }) : undefined
        }
        trailing={
          <Column>
            <Text variant="secondary" color={nameError === "tooLong" ? "error" : "secondary"}>
              {countCodePoints(name)}/{MAX_NAME_LENGTH}
            </Text>
          </Column>
        }
        autoFocus
        // On Android, a layout pass while this is set selects the text again.
        selectTextOnFocus={text !== "" && text === initialName}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      {saveErrorMessage !== undefined && <InlineError message={saveErrorMessage} />}
      <DialogActions confirmLabel={t("action.save")} onCancel={onCancel} onConfirm={submitName} />
    </>
  );
}

type NameSheetProps = {
  /** The name of the look to rename; absent for a new look. */
  currentName?: string;
  /** Receives a valid name. If it rejects, the sheet keeps the text and shows the failure. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
};

export function NameSheet({ currentName, onSave, onClose }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { submitAction, errorMessage } = useSheetSubmit("error.save");
  return (
    <Sheet
      title={t(currentName === undefined ? "name.saveTitle" : "name.renameTitle")}
      onClose={onClose}
    >
      <NameForm
        initialName={currentName ?? ""}
        saveErrorMessage={errorMessage}
        onSave={(name) => submitAction(() => onSave(name))}
        onCancel={onClose}
      />
    </Sheet>
  );
}
