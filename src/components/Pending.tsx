import { ActivityIndicator } from "react-native";
import type { Query } from "../hooks/useQuery";
import { useWording } from "../hooks/useWording";
import { describeRefusal } from "../i18n/errors";
import { SPACE } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import { ActionButton } from "./ActionButton";
import { Blank } from "./Blank";
import { Working } from "./Meter";
import { Screen, ScreenBody } from "./Screen";

interface Props {
  queries: Query<unknown>[];
}

/** The loading or error state of queries that have no data yet. */
export const Pending = ({ queries }: Props) => {
  const styles = useStyles();
  const { accent } = usePalette();
  const wording = useWording();
  const { t } = wording;
  const failed = queries.find(({ error }) => error);
  const share = Math.max(...queries.map(({ progress }) => progress));
  if (failed?.error)
    return (
      <Blank
        icon="alert-circle-outline"
        tone="danger"
        title={describeRefusal(wording, failed.error)}
      >
        <ActionButton label={t("common.retry")} onPress={failed.retry} />
      </Blank>
    );
  if (share > 0)
    return <Working label={t("common.calculating")} share={share} />;
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={accent}
      style={styles.spinner}
    />
  );
};

export const PendingScreen = ({
  title,
  queries,
}: Props & { title: string }) => (
  <Screen title={title}>
    <ScreenBody>
      <Pending queries={queries} />
    </ScreenBody>
  </Screen>
);

const useStyles = styleHook(() => ({ spinner: { padding: SPACE.xxl } }));
