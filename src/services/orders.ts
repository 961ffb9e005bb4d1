import { recordedMoves } from "../engine/history";
import { salaryAt } from "../engine/position";
import type { Order } from "../types/promotion";
import { mapCareers } from "./careers";
import type { Context } from "./context";

/** Numbers start again each year, so an order is its number and its date. Newest first. */
export const listOrders = ({ db }: Context) =>
  db.read((sql) =>
    sql.json<(Order & { orderRef: string; grants: number })[]>(`
      SELECT json_group_array(json_object('orderRef', orderRef, 'orderDate', orderDate, 'grants', grants))
      FROM (SELECT orderRef, orderDate, count(*) AS grants FROM promotions WHERE orderRef IS NOT NULL
            GROUP BY orderRef, orderDate ORDER BY coalesce(orderDate, max(date)) DESC, max(rowid) DESC)`),
  );

/** The grants recorded under an order, by name. */
export const loadOrder = async (
  context: Context,
  { orderRef, orderDate }: Order,
) => {
  const ids = await context.db.read((sql) =>
    sql.json<string[]>(
      `SELECT json_group_array(id ORDER BY searchKey) FROM profiles
       WHERE id IN (SELECT profileId FROM promotions WHERE orderRef = ? AND orderDate IS ?)`,
      orderRef,
      orderDate,
    ),
  );
  const grants = await mapCareers(context, ids, (career) =>
    recordedMoves(career)
      .filter(
        ({ record }) =>
          record.orderRef === orderRef && record.orderDate === orderDate,
      )
      .map(({ record: { id, kind, date }, from, to }) => ({
        id,
        profile: career.profile,
        grant: { kind, date, from, ...to, salary: salaryAt(career.rules, to) },
        oldSalary: salaryAt(career.rules, from),
      })),
  );
  return grants.flat();
};

export type OrderedGrant = Awaited<ReturnType<typeof loadOrder>>[number];
