import type { ReactNode } from "react";
import type { Selection } from "../../hooks/profiles/useSelection";
import { useAction } from "../../hooks/useAction";
import { useWording } from "../../hooks/useWording";
import type { Picked } from "../../types/routes";
import { ActionButton } from "../ActionButton";
import { Wrap } from "../Flow";

interface Props {
  selection: Selection;
  /** All the rows that the list's filter lets through, in view or not. */
  everyone(): Picked[] | Promise<Picked[]>;
  children: ReactNode;
}

/** The line above a list, with the button that starts selecting and then selects all. */
export const SelectionBar = ({ selection, everyone, children }: Props) => {
  const { t } = useWording();
  const { run } = useAction();
  return (
    <Wrap spread>
      {children}
      {selection.active ? (
        <ActionButton
          look="plain"
          label={t("bulk.selectAll")}
          onPress={() =>
            run(async () => selection.add(await everyone()), "loadFailed")
          }
        />
      ) : (
        <ActionButton
          look="plain"
          label={t("bulk.select")}
          onPress={() => selection.add([])}
        />
      )}
    </Wrap>
  );
};
