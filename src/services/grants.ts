import { grantUnderOrder, type OrderTerms } from "../engine/order";
import { catchUp, type GrantLimits } from "../engine/projection";
import { trialIds } from "../engine/proposal";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Track } from "../types/scale";
import { groupBy } from "../utils/collections";
import { localDay } from "../utils/days";
import { changeCareers, changeSomeCareers, mapCareers } from "./careers";
import type { Context } from "./context";

/** One employee's increment or promotion, chosen for an order. */
export interface Nomination {
  profileId: string;
  track: Track;
}

const prepareOrder = (
  { host }: Context,
  nominations: Nomination[],
  terms: OrderTerms,
  newId: () => string,
) => {
  const byProfile = groupBy(nominations, ({ profileId }) => profileId);
  const grant = (career: Career) =>
    grantUnderOrder(
      career,
      byProfile.get(career.profile.id)?.map(({ track }) => track) ?? [],
      terms,
      localDay(host.now()),
      newId,
    );
  return { ids: [...byProfile.keys()], grant };
};

/** What `recordOrder` would grant, and whom it would leave out. */
export const previewOrder = async (
  context: Context,
  nominations: Nomination[],
  effectiveDate: Day | null,
) => {
  const { ids, grant } = prepareOrder(
    context,
    nominations,
    { effectiveDate, orderRef: null, orderDate: null },
    trialIds(),
  );
  const lines = await mapCareers(context, ids, (career) =>
    grant(career).lines.map((line) => ({ ...line, profile: career.profile })),
  );
  return lines.flat();
};

export const recordOrder = (
  context: Context,
  nominations: Nomination[],
  terms: OrderTerms,
) => {
  const { ids, grant } = prepareOrder(
    context,
    nominations,
    terms,
    context.host.newId,
  );
  return changeSomeCareers(context, ids, (career) => grant(career).career);
};

export const recordCatchUp = (
  context: Context,
  profileId: string,
  today: Day,
  limits: GrantLimits,
) =>
  changeCareers(
    context,
    [profileId],
    (career) => catchUp(career, today, limits, context.host.newId).career,
  );
