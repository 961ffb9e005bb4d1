import { useState } from "react";
import { positionOf } from "../../engine/position";
import { catchUp, type GrantLimits } from "../../engine/projection";
import { doubtfulTracks, tracksMissingLastDate } from "../../engine/warnings";
import { useAction } from "../../hooks/useAction";
import {
  usePlatform,
  useRoutes,
  useServices,
  useToday,
} from "../../hooks/useApp";
import { useUndo } from "../../hooks/useUndo";
import { useWording } from "../../hooks/useWording";
import { recordCatchUp } from "../../services/grants";
import type { Career } from "../../types/career";
import { ActionButton } from "../ActionButton";
import { Blank } from "../Blank";
import { LastDatePrompt } from "../dashboard/LastDatePrompt";
import { Notice } from "../Notice";
import { Row } from "../Row";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { Words } from "../Words";
import { LastDatesFirst } from "./LastDatesFirst";

export const CatchUpView = ({ career }: { career: Career }) => {
  const { t, day, line, move, position } = useWording();
  const context = useServices();
  const { haptics } = usePlatform();
  const navigation = useRoutes();
  const today = useToday();
  const offerUndo = useUndo();
  const { run, busy } = useAction();
  const [limits, setLimits] = useState<GrantLimits>({});
  const [missing] = tracksMissingLastDate(career);
  if (missing)
    return (
      <LastDatesFirst
        title={t("catchUp.title")}
        career={career}
        track={missing}
      />
    );

  const { grants, career: after } = catchUp(career, today, limits);
  const total = grants.filter(({ received }) => received).length;
  const record = async () => {
    offerUndo(
      t("catchUp.recorded", { total }),
      await recordCatchUp(context, career.profile.id, today, limits),
    );
    haptics.confirm();
    navigation.goBack();
  };
  const footer = grants.length > 0 && (
    <>
      <Words tone="soft">
        {t("promotion.becomes", {
          position: position(positionOf(after.profile)),
        })}
      </Words>
      <ActionButton
        label={t("catchUp.record", { total })}
        busy={busy}
        disabled={total === 0}
        onPress={() => run(record)}
      />
    </>
  );

  return (
    <Screen
      title={t("catchUp.title")}
      subtitle={career.profile.name}
      footer={footer}
    >
      <RowList
        header={
          grants.length > 0 && (
            <>
              {doubtfulTracks(career, today).map((track) => (
                <LastDatePrompt
                  key={track}
                  profileId={career.profile.id}
                  track={track}
                />
              ))}
              <Notice text={t("catchUp.hint")} />
            </>
          )
        }
        sections={[{ items: grants }]}
        keyOf={({ kind, ordinal }) => `${kind} ${ordinal}`}
        renderRow={(grant) => (
          <Row
            title={line(t(`tracks.${grant.kind}`), day(grant.date))}
            detail={
              grant.received
                ? move(grant.from, grant)
                : t("catchUp.notReceived")
            }
            checked={grant.received}
            onPress={() =>
              setLimits({
                ...limits,
                [grant.kind]: grant.received ? grant.ordinal : undefined,
              })
            }
          />
        )}
        empty={
          <Blank
            icon="checkmark-circle-outline"
            tone="good"
            title={t("catchUp.empty")}
          />
        }
      />
    </Screen>
  );
};
