import {
  printReport,
  type PrintTarget,
  type Report,
} from "../services/reports/page";
import { useAction } from "./useAction";
import { useServices } from "./useApp";
import { useWording } from "./useWording";

const ICONS = { printer: "print-outline", pdf: "document-outline" } as const;

/** "Print" and "Save as PDF" for a report that is built when one of them is pressed. */
export const usePrintMenu = (build: () => Report) => {
  const { host } = useServices();
  const wording = useWording();
  const { run } = useAction();
  return (["printer", "pdf"] satisfies PrintTarget[]).map((target) => ({
    title: wording.t(`reports.to.${target}`),
    icon: ICONS[target],
    onPress: () =>
      run(() => printReport(host, wording, build(), target), "printFailed"),
  }));
};
