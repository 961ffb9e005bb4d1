import { useEffect, useState } from "react";
import { useServices } from "../useApp";
import type { Picked } from "../../types/routes";

export const pickKey = ({ profileId, track }: Picked) =>
  `${profileId} ${track ?? ""}`;

/** The ticked rows of a list. While it is not `active`, a tap opens a row instead. */
export const useSelection = () => {
  const [picks, setPicks] = useState<ReadonlyMap<string, Picked> | null>(null);
  const { db } = useServices();
  // A commit means that the selection has been acted on. Kept, it would grant the same people twice.
  useEffect(() => db.onChange(() => setPicks(null)), [db]);
  return {
    active: picks !== null,
    picked: [...(picks?.values() ?? [])],
    has: (pick: Picked) => picks?.has(pickKey(pick)) ?? false,
    add: (more: Picked[]) =>
      setPicks(
        new Map([
          ...(picks ?? []),
          ...more.map((pick) => [pickKey(pick), pick] as const),
        ]),
      ),
    end: () => setPicks(null),
    toggle: (pick: Picked) =>
      setPicks((current) => {
        const next = new Map(current);
        if (!next.delete(pickKey(pick))) next.set(pickKey(pick), pick);
        return next;
      }),
  };
};

export type Selection = ReturnType<typeof useSelection>;
