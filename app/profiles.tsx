import { Directory } from "../src/components/profiles/Directory";

export default function Profiles() {
  return <Directory />;
}
