import { statusOn } from "../../engine/calculate";
import { positionOf } from "../../engine/position";
import type { Selection } from "../../hooks/profiles/useSelection";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { DueEntry } from "../../services/dueIndex";
import { lacksLastDate } from "../../services/dues";
import type { Profile } from "../../types/profile";
import type { Picked } from "../../types/routes";
import { Initials } from "../Initials";
import { type PillProps, STATUS_TONES } from "../Pill";
import { Row } from "../Row";

interface Props {
  profile: Profile;
  /** Undefined when both tracks are blocked. */
  due: DueEntry | undefined;
  retired?: boolean;
  pick: Picked;
  selection: Selection;
  onOpen(profileId: string): void;
}

export const EmployeeRow = ({
  profile,
  due,
  retired,
  pick,
  selection,
  onOpen,
}: Props) => {
  const { t, day, line, position } = useWording();
  const today = useToday();
  const status = due ? statusOn(due, today) : "blocked";
  const pills: PillProps[] = [
    retired
      ? { label: t("dues.retired"), tone: "neutral" }
      : {
          label: line(
            due && `${t(`tracks.${due.track}`)} ${day(due.dueDate)}`,
            t(`statuses.${status}`),
          ),
          tone: STATUS_TONES[status],
        },
  ];
  if (due && lacksLastDate(due, today))
    pills.push({ label: t("dues.noLastDate"), tone: "caution" });
  const toggle = () => selection.toggle(pick);
  return (
    <Row
      title={profile.name}
      detail={line(
        position(positionOf(profile)),
        profile.employeeNumber,
        profile.employer,
      )}
      pills={pills}
      leading={!selection.active && <Initials name={profile.name} />}
      trailing={false}
      checked={selection.active ? selection.has(pick) : undefined}
      onPress={selection.active ? toggle : () => onOpen(profile.id)}
      onLongPress={toggle}
    />
  );
};
