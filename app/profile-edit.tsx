import { PendingScreen } from "../src/components/Pending";
import { ProfileForm } from "../src/components/profiles/ProfileForm";
import { useQuery } from "../src/hooks/useQuery";
import { useWording } from "../src/hooks/useWording";
import { loadCareer } from "../src/services/careers";
import { listRuleSets } from "../src/services/ruleSets";
import type { RouteProps } from "../src/types/routes";

export default function ProfileEdit({ route }: RouteProps<"profile-edit">) {
  const { id = null, focus } = route.params;
  const title = useWording().t(id ? "profile.edit" : "profile.add");
  const career = useQuery(loadCareer, id);
  const ruleSets = useQuery(listRuleSets);
  if (career.data === undefined || !ruleSets.data)
    return <PendingScreen title={title} queries={[career, ruleSets]} />;
  return (
    <ProfileForm
      title={title}
      stored={career.data}
      ruleSets={ruleSets.data}
      focus={focus}
    />
  );
}
