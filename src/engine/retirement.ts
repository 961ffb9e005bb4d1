import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import { shift } from "../utils/days";

export const retirementDate = ({ profile, rules }: Career): Day | null =>
  profile.birthDate && shift(profile.birthDate, 12 * rules.retirementAge);
