import { useRootState } from "../../state/hooks";
import type { Permission } from "../../state/overlaySlice";
import { useFeedback } from "./useFeedback";

/** Returns a function that opens the system settings page of a permission. */
export function useOpenSettings(): (permission: Permission) => void {
  const openPermissionSettings = useRootState((state) => state.openPermissionSettings);
  const { reportFailure } = useFeedback();
  return (permission) => {
    openPermissionSettings(permission).catch((error) => reportFailure(error, "error.settings"));
  };
}
