import type { Grant } from "../../engine/projection";
import { useWording } from "../../hooks/useWording";
import { Row } from "../Row";
import { TRACK_LOOKS } from "../trackLooks";

/** One employee's line of an order. */
export const GrantRow = ({ name, grant }: { name: string; grant: Grant }) => {
  const { t, day, dinars, line, move } = useWording();
  const summary = line(
    `${t(`tracks.${grant.kind}`)} ${day(grant.date)}`,
    dinars(grant.salary),
  );
  return (
    <Row
      {...TRACK_LOOKS[grant.kind]}
      title={name}
      detail={`${summary}\n${move(grant.from, grant)}`}
    />
  );
};
