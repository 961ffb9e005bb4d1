import * as fc from "fast-check";
import { calculate, runCycles } from "../../src/engine/calculate";
import { countedService } from "../../src/engine/countedService";
import { addGrant } from "../../src/engine/grant";
import { removeGrant } from "../../src/engine/grantUndo";
import {
  duesInOrder,
  grantOn,
  horizonOf,
  projectCareer,
} from "../../src/engine/projection";
import { proposeGrant } from "../../src/engine/proposal";
import { findWarnings } from "../../src/engine/warnings";
import { shift } from "../../src/utils/days";
import { anyCareer, anyShuffle } from "../support/arbitraries";
import { countingIds, TODAY } from "../support/careers";

const check = (...args) => fc.assert(fc.property(...args));

test("the last step is the due date, which is never before the baseline", () => {
  check(anyCareer, (career) => {
    for (const { steps, dueDate, baseline } of Object.values(
      calculate(career, TODAY),
    )) {
      expect(steps.at(-1)?.date ?? null).toBe(dueDate);
      expect((dueDate ?? baseline) >= baseline).toBe(true);
    }
  });
});

test("the order of records changes nothing", () => {
  check(anyCareer, anyShuffle, (career, shuffle) => {
    const shuffled = {
      ...career,
      servicePeriods: shuffle(career.servicePeriods),
      ratings: shuffle(career.ratings),
      letters: shuffle(career.letters),
    };
    for (const result of [calculate, countedService, findWarnings])
      expect(result(shuffled, TODAY)).toEqual(result(career, TODAY));
  });
});

test("saving grants and deleting them in any order restores the start", () => {
  const anyGrant = fc.record({
    kind: fc.constantFrom("increment", "promotion"),
    daysLate: fc.integer({ min: -400, max: 400 }),
    proposed: fc.boolean(),
  });
  check(
    anyCareer,
    fc.array(anyGrant, { maxLength: 8 }),
    anyShuffle,
    (start, grants, shuffle) => {
      const newId = countingIds();
      let career = start;
      for (const { kind, daysLate, proposed } of grants) {
        const { dueDate } = runCycles(career)[kind];
        if (!dueDate) continue;
        const record = proposeGrant(
          career,
          kind,
          shift(dueDate, 0, daysLate),
          newId(),
        );
        career = addGrant(career, record, { newId, proposed });
      }
      for (const { id } of shuffle(career.promotions))
        career = removeGrant(career, id);
      expect(career).toEqual(start);
    },
  );
});

test("typing in old history never moves a profile that has both last dates", () => {
  const anyRecord = fc.record({
    kind: fc.constantFrom("increment", "promotion"),
    toGrade: fc.integer({ min: 1, max: 10 }),
    toStep: fc.integer({ min: 1, max: 11 }),
  });
  check(
    anyCareer,
    anyRecord,
    fc.integer({ min: 1, max: 3000 }),
    (career, record, daysBefore) => {
      const { lastIncrementDate, lastPromotionDate } = career.profile;
      fc.pre(Boolean(lastIncrementDate && lastPromotionDate));
      const date = shift(
        record.kind === "increment" ? lastIncrementDate : lastPromotionDate,
        0,
        -daysBefore,
      );
      const after = addGrant(
        career,
        { ...record, id: "old", date },
        { newId: countingIds() },
      );
      expect({ ...after, promotions: [] }).toEqual(career);
    },
  );
});

test("a projection always ends, before its horizon", () => {
  check(anyCareer, (career) => {
    const horizon = horizonOf(career, TODAY);
    expect(
      projectCareer(career, TODAY).filter(({ date }) => date >= horizon),
    ).toEqual([]);
  });
});

test("no period counts in two cycles of a track", () => {
  check(anyCareer, (start) => {
    const newId = countingIds();
    const counted = [];
    let career = start;
    for (const due of projectCareer(start, TODAY).slice(0, 40)) {
      const { steps } = runCycles(career)[due.kind];
      for (const { kind, item } of steps)
        if (kind === "period") counted.push(`${due.kind} ${item.recordId}`);
      career = grantOn(career, due, newId).career;
    }
    expect([...new Set(counted)]).toEqual(counted);
  });
});

test("recording the first projected grant leaves the rest of the projection unchanged", () => {
  check(anyCareer, (career) => {
    const [first, ...rest] = projectCareer(career, TODAY);
    fc.pre(first !== undefined);
    const [{ kind, date }] = duesInOrder(career);
    const record = proposeGrant(career, kind, date, "real");
    const after = addGrant(career, record, {
      newId: countingIds(),
      proposed: true,
    });
    const plain = (grants) =>
      grants.map((grant) => [grant.date, grant.kind, grant.grade, grant.step]);
    expect(plain(projectCareer(after, TODAY))).toEqual(plain(rest));
  });
});
