import type { LookSettings } from "../../look/look";
import { useRootState } from "../../state/hooks";
import { selectDraft } from "../../state/selectors";

type DraftField<Value> = { value: Value; onChange: (value: Value) => void };

/** Subscribes to one setting of the draft, so that editing it re-renders only its control. */
export function useDraftField<Key extends Exclude<keyof LookSettings, "colors">>(
  key: Key,
): DraftField<LookSettings[Key]> {
  const value = useRootState<LookSettings[Key]>((state) => selectDraft(state).look[key]);
  const editDraft = useRootState((state) => state.editDraft);
  return { value, onChange: (newValue) => editDraft({ [key]: newValue }) };
}
