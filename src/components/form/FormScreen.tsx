import { type ReactNode, useState } from "react";
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { Keyboard } from "react-native";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import { useAction } from "../../hooks/useAction";
import { usePlatform, useRoutes } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { ActionButton } from "../ActionButton";
import { Confirm } from "../Confirm";
import { Notice } from "../Notice";
import { Screen, ScreenBody } from "../Screen";

interface Removal {
  label: string;
  /** Asked first, where deleting cannot be undone. */
  confirm?: { title: string; message: string };
  run(): Promise<unknown>;
}

interface Props<T extends FieldValues> {
  form: UseFormReturn<T>;
  title: string;
  subtitle?: string;
  onSave(values: NoInfer<T>): Promise<unknown>;
  /** Where to go after saving. By default, back. */
  onSaved?: (values: T) => void;
  removal?: Removal;
  children: ReactNode;
}

/** What every form shares: Save in the header, a failed save that keeps the typing, and a question before leaving. */
export const FormScreen = <T extends FieldValues>({
  form,
  title,
  subtitle,
  onSave,
  onSaved,
  removal,
  children,
}: Props<T>) => {
  const { t } = useWording();
  const { haptics } = usePlatform();
  const navigation = useRoutes();
  const [failure, setFailure] = useState<string | null>(null);
  const [confirming, setConfirming] = useState(false);
  const { run, busy } = useAction(setFailure);
  const guard = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const attempt = (job: () => Promise<unknown>) => {
    setFailure(null);
    setConfirming(false);
    void run(job);
  };
  const save = async (values: T) => {
    Keyboard.dismiss();
    await onSave(values);
    haptics.confirm();
    guard.release();
    if (onSaved) onSaved(values);
    else navigation.goBack();
  };
  const remove = async () => {
    await removal?.run();
    guard.release();
    navigation.goBack();
  };

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={
        <ActionButton
          label={t("common.save")}
          busy={busy}
          onPress={() => attempt(form.handleSubmit(save))}
        />
      }
      footer={failure && <Notice tone="danger" text={failure} />}
    >
      <ScreenBody>
        {children}
        {removal && (
          <ActionButton
            look="wash"
            tone="danger"
            icon="trash-outline"
            label={removal.label}
            onPress={() =>
              removal.confirm ? setConfirming(true) : attempt(remove)
            }
          />
        )}
      </ScreenBody>
      {confirming && removal?.confirm && (
        <Confirm
          {...removal.confirm}
          confirmLabel={t("common.delete")}
          onConfirm={() => attempt(remove)}
          onCancel={() => setConfirming(false)}
        />
      )}
      {guard.asking && (
        <Confirm
          title={t("form.discardTitle")}
          message={t("form.discardMessage")}
          confirmLabel={t("form.discard")}
          cancelLabel={t("form.keepEditing")}
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
};
