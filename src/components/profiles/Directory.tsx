import { useDirectory } from "../../hooks/profiles/useDirectory";
import { useOpenProfile } from "../../hooks/profiles/useOpenProfile";
import { useSelection } from "../../hooks/profiles/useSelection";
import { useRoutes, useServices, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { searchProfileIds } from "../../services/directory";
import { hasCome } from "../../utils/days";
import { ActionButton } from "../ActionButton";
import { Blank } from "../Blank";
import { BulkActions } from "../bulk/BulkActions";
import { SelectionBar } from "../bulk/SelectionBar";
import { Chips } from "../Chips";
import { SearchBox } from "../form/SearchBox";
import { PendingScreen } from "../Pending";
import { RowList } from "../RowList";
import { Screen, ScreenBody } from "../Screen";
import { SquareButton } from "../SquareButton";
import { ClerkMenu } from "./ClerkMenu";
import { DueTiles } from "./DueTiles";
import { EmployeeRow } from "./EmployeeRow";

/** The Profiles list. The clerk's tools appear with the second profile. */
export const Directory = () => {
  const { t, number } = useWording();
  const context = useServices();
  const navigation = useRoutes();
  const today = useToday();
  const openProfile = useOpenProfile();
  const selection = useSelection();
  const {
    count,
    page,
    overview,
    rows,
    query,
    search,
    sort,
    setSort,
    loadMore,
    onPainted,
  } = useDirectory();
  const add = () => navigation.navigate("profile-edit", {});

  const total = count.data;
  if (!page.data || total === undefined)
    return (
      <PendingScreen title={t("lists.profiles")} queries={[count, page]} />
    );
  if (total === 0)
    return (
      <Screen title={t("lists.profiles")} subtitle={t("app.tagline")}>
        <ScreenBody>
          <Blank
            icon="person-add-outline"
            title={t("profiles.empty")}
            hint={t("profiles.emptyHint")}
          >
            <ActionButton icon="add" label={t("profile.add")} onPress={add} />
          </Blank>
        </ScreenBody>
      </Screen>
    );

  const everyMatch = async () =>
    (await searchProfileIds(context, query)).map((profileId) => ({
      profileId,
    }));
  const tools = (total > 1 || query !== "") && (
    <>
      <SearchBox label={t("profiles.search")} value={query} onChange={search} />
      {!query && <DueTiles overview={overview} />}
      <SelectionBar selection={selection} everyone={everyMatch}>
        <Chips
          label={t("profiles.sort")}
          options={(["name", "date"] as const).map((value) => ({
            value,
            label: t(`profiles.by.${value}`),
          }))}
          value={sort}
          onChange={setSort}
        />
      </SelectionBar>
    </>
  );
  return (
    <Screen
      title={t("lists.profiles")}
      subtitle={t("profiles.total", { total: number(total) })}
      actions={
        <>
          {total > 1 && <ClerkMenu />}
          <SquareButton
            accent
            icon="add"
            label={t("profile.add")}
            onPress={add}
          />
        </>
      }
      footer={selection.active && <BulkActions selection={selection} />}
    >
      <RowList
        header={tools}
        sections={[{ items: rows }]}
        keyOf={({ profile }) => profile.id}
        renderRow={({ profile, dues, retiresOn }) => (
          <EmployeeRow
            profile={profile}
            due={dues[0]}
            retired={hasCome(retiresOn, today)}
            pick={{ profileId: profile.id }}
            selection={selection}
            onOpen={openProfile}
          />
        )}
        empty={
          <Blank
            icon="search-outline"
            title={t("profiles.noMatch")}
            hint={t("profiles.noMatchHint")}
          />
        }
        onLoad={onPainted}
        onEndReached={loadMore}
      />
    </Screen>
  );
};
