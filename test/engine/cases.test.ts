import { calculate } from "../../src/engine/calculate";
import { countedService } from "../../src/engine/countedService";
import { projectCareer } from "../../src/engine/projection";
import calculations from "../cases/calculation.json";
import timelines from "../cases/timelines.json";
import { careerOf } from "../support/careers";

test.each(calculations)("$name", ({ today, expected, ...given }) => {
  const career = careerOf(given);
  expect({
    ...calculate(career, today),
    service: countedService(career, today),
  }).toMatchObject(expected);
});

test.each(timelines)("timeline: $name", ({ today, expected, ...given }) => {
  expect(projectCareer(careerOf(given), today)).toMatchObject(
    expected.timeline,
  );
});
