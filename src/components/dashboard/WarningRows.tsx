import { findWarnings } from "../../engine/warnings";
import { useRoutes, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { describeWarning } from "../../i18n/explain";
import type { Warning } from "../../types/calculation";
import type { Career } from "../../types/career";
import { Row, RowGroup } from "../Row";

/** Each warning opens the place where it is put right. */
export const WarningRows = ({ career }: { career: Career }) => {
  const wording = useWording();
  const navigation = useRoutes();
  const warnings = findWarnings(career, useToday());

  const open = (warning: Warning) => {
    switch (warning.kind) {
      case "overlap":
        return navigation.navigate("period-edit", { id: warning.periodId });
      case "missingRatings":
        return navigation.navigate("rating-edit", {});
      case "lapsedCap":
        return navigation.navigate("rule-set-edit", { id: career.rules.id });
      case "missingLastDate":
        return navigation.navigate("profile-edit", {
          id: career.profile.id,
          focus: warning.track,
        });
    }
  };

  if (warnings.length === 0) return null;
  return (
    <RowGroup title={wording.t("warnings.title")}>
      {warnings.map((warning, index) => (
        <Row
          key={index}
          icon="warning-outline"
          tone="caution"
          title={describeWarning(wording, warning)}
          detail={wording.t(`warnings.effect.${warning.kind}`)}
          onPress={() => open(warning)}
        />
      ))}
    </RowGroup>
  );
};
