import { useState } from "react";
import type { IconName } from "./Icon";
import { type MenuItem, MenuSheet } from "./MenuSheet";
import { SquareButton } from "./SquareButton";

interface Props {
  icon: IconName;
  label: string;
  items: MenuItem[];
}

/** A header button that opens a sheet of actions. */
export const MenuButton = ({ icon, label, items }: Props) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SquareButton icon={icon} label={label} onPress={() => setOpen(true)} />
      {open && (
        <MenuSheet title={label} items={items} onClose={() => setOpen(false)} />
      )}
    </>
  );
};
