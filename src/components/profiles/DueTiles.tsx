import { useRoutes, useToday } from "../../hooks/useApp";
import type { Query } from "../../hooks/useQuery";
import { useWording } from "../../hooks/useWording";
import type { Overview } from "../../services/dueIndex";
import { listDues, windowRange } from "../../services/dues";
import { FigureTile } from "../FigureTile";
import { Wrap } from "../Flow";
import { Meter } from "../Meter";

const TILES = [
  { window: "overdue", icon: "alarm-outline", tone: "caution" },
  { window: "thisMonth", icon: "calendar-outline", tone: "good" },
] as const;

/** How many grants are overdue and due this month. Each opens its list. */
export const DueTiles = ({
  overview: { data, error, progress },
}: {
  overview: Query<Overview>;
}) => {
  const { t, number } = useWording();
  const navigation = useRoutes();
  const today = useToday();
  return (
    <>
      <Wrap gap="md">
        {TILES.map(({ window, ...look }) => {
          const dues =
            data &&
            listDues(
              data,
              { ...windowRange(window, today), scope: "both", employer: null },
              today,
            );
          return (
            <FigureTile
              key={window}
              {...look}
              label={t(`dues.windows.${window}`)}
              figure={dues ? number(dues.serving.length) : "…"}
              onPress={() => navigation.navigate("due-list", { window })}
            />
          );
        })}
      </Wrap>
      {!data && !error && progress > 0 && (
        <Meter label={t("common.calculating")} share={progress} />
      )}
    </>
  );
};
