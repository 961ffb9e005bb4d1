import { profileEntry } from "../../engine/entryRules";
import { type Unfilled, useEntityForm } from "../../hooks/forms/useEntityForm";
import { usePlatform, useServices, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { describeRuleSet } from "../../i18n/describeRecords";
import { deleteProfiles, saveProfile } from "../../services/profiles";
import type { Career } from "../../types/career";
import type { Host } from "../../types/platform";
import type { Profile } from "../../types/profile";
import type { RuleSet } from "../../types/ruleSet";
import { type Track, TRACKS } from "../../types/scale";
import { ChoiceField } from "../form/ChoiceFields";
import { DayField } from "../form/DayField";
import { FormScreen } from "../form/FormScreen";
import { MoreFields } from "../form/MoreFields";
import { NumberFields } from "../form/NumberFields";
import { TextField } from "../form/TextField";
import { LastDateField } from "./LastDateField";
import { PositionFields } from "./PositionFields";
import { StampNotice } from "./StampNotice";

const blankProfile = (
  { newId, now }: Host,
  ruleSetId: string | null,
): Unfilled<Profile> => ({
  id: newId(),
  name: null,
  jobTitle: null,
  employer: null,
  employeeNumber: null,
  birthDate: null,
  appointmentDate: null,
  startGrade: null,
  startStep: 1,
  currentGrade: null,
  currentStep: 1,
  lastIncrementDate: null,
  lastPromotionDate: null,
  gradeYearsOverride: null,
  ruleSetId,
  createdAt: now().toISOString(),
  updatedAt: now().toISOString(),
});

interface Props {
  title: string;
  stored: Career | null;
  /** The built-in set, which is preselected, comes first. */
  ruleSets: RuleSet[];
  focus?: Track | "birthDate";
}

export const ProfileForm = ({ title, stored, ruleSets, focus }: Props) => {
  const wording = useWording();
  const { t, own } = wording;
  const context = useServices();
  const { haptics } = usePlatform();
  const schema = profileEntry(ruleSets, useToday(), () => stored);
  const form = useEntityForm(
    schema,
    () =>
      stored?.profile ?? blankProfile(context.host, ruleSets[0]?.id ?? null),
  );
  const { control } = form;

  const removal = stored && {
    label: t("profile.delete"),
    confirm: {
      title: t("profile.deleteTitle", { name: own(stored.profile.name) }),
      message: t("profile.deleteMessage"),
    },
    run: () =>
      deleteProfiles(context, [stored.profile.id]).then(haptics.remove),
  };

  return (
    <FormScreen
      form={form}
      title={title}
      onSave={(profile) => saveProfile(context, profile)}
      removal={removal ?? undefined}
    >
      <TextField control={control} name="name" label={t("profile.name")} />
      <TextField
        control={control}
        name="jobTitle"
        label={t("columns.jobTitle")}
      />
      <DayField
        control={control}
        name="appointmentDate"
        label={t("columns.appointmentDate")}
        hint={t("profile.appointmentHint")}
      />
      <PositionFields form={form} isNew={!stored} />
      {TRACKS.map((track) => (
        <LastDateField
          key={track}
          form={form}
          track={track}
          autoFocus={focus === track}
        />
      ))}
      {stored && <StampNotice control={control} stored={stored} />}
      <ChoiceField
        control={control}
        name="ruleSetId"
        label={t("profile.ruleSet")}
        options={ruleSets.map((rules) => describeRuleSet(wording, rules))}
      />
      <MoreFields
        control={control}
        names={[
          "employer",
          "employeeNumber",
          "birthDate",
          "gradeYearsOverride",
        ]}
        held={focus === "birthDate"}
      >
        <TextField
          control={control}
          name="employer"
          label={t("columns.employer")}
        />
        <TextField
          control={control}
          name="employeeNumber"
          label={t("columns.employeeNumber")}
        />
        <DayField
          control={control}
          name="birthDate"
          label={t("columns.birthDate")}
          hint={t("profile.birthHint")}
          autoFocus={focus === "birthDate"}
        />
        <NumberFields
          control={control}
          fields={[["gradeYearsOverride", t("profile.gradeYears")]]}
          hint={t("profile.gradeYearsHint")}
        />
      </MoreFields>
    </FormScreen>
  );
};
