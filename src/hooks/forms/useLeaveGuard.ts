import {
  type NavigationAction,
  usePreventRemove,
} from "@react-navigation/native";
import { useRef, useState } from "react";
import { useRoutes } from "../useApp";

/** Holds a screen with unsaved changes until the user says whether to leave. */
export const useLeaveGuard = (unsaved: boolean) => {
  const navigation = useRoutes();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    /** Call once the changes are saved. */
    release: () => {
      released.current = true;
    },
  };
};
