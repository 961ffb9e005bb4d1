import { type Change, undoChange } from "../services/careers";
import { showToast } from "../store/toasts";
import { useServices } from "./useApp";

/** Says what a change did, with five seconds to take it back. */
export const useUndo = () => {
  const context = useServices();
  return (message: string, change: Change) =>
    showToast(message, () => undoChange(context, change));
};
