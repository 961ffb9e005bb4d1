import { useMemo, useState } from "react";
import type { Context } from "../../services/context";
import {
  searchProfileIds,
  searchProfiles,
  sortByNextDate,
} from "../../services/directory";
import { countProfiles } from "../../services/profiles";
import { useToday } from "../useApp";
import { useQuery } from "../useQuery";
import { useOverview } from "./useOverview";

const PAGE = 20;

const idsIfWanted = async (context: Context, query: string | null) =>
  query === null ? null : new Set(await searchProfileIds(context, query));

/** The Profiles list: searched, sorted, and in name order calculated a page at a time. */
export const useDirectory = () => {
  const today = useToday();
  const [{ query, limit }, setSearch] = useState({ query: "", limit: PAGE });
  const [sort, setSort] = useState<"name" | "date">("name");
  const [painted, setPainted] = useState(false);

  const count = useQuery(countProfiles);
  const page = useQuery(searchProfiles, query, limit);
  const overview = useOverview(painted && (count.data ?? 0) > 1);
  const matching = useQuery(idsIfWanted, sort === "date" ? query : null).data;

  const sortable = sort === "date" ? overview.data : undefined;
  const byDate = useMemo(
    () => sortable && sortByNextDate(sortable, today),
    [sortable, today],
  );
  const byName = page.data;
  const rows = useMemo(
    () =>
      byDate && matching
        ? byDate.filter(({ profile }) => matching.has(profile.id))
        : (byName ?? []),
    [byDate, matching, byName],
  );

  return {
    count,
    page,
    overview,
    rows,
    query,
    sort,
    setSort,
    search: (text: string) => setSearch({ query: text, limit: PAGE }),
    onPainted: () => setPainted(true),
    loadMore: () => {
      if (byName?.length === limit)
        setSearch({ query, limit: limit + 3 * PAGE });
    },
  };
};
