import { Row, RowGroup, type RowProps } from "./Row";
import { Sheet } from "./Sheet";

export type MenuItem = Pick<
  RowProps,
  "title" | "detail" | "icon" | "tone" | "checked"
> & { onPress(): void };

interface Props {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** A sheet of actions or choices. It closes when one is pressed. */
export const MenuSheet = ({ title, items, onClose }: Props) => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      {items.map((item, index) => (
        <Row
          key={index}
          {...item}
          single
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </RowGroup>
  </Sheet>
);
