import { registerRootComponent } from "expo";
import Layout from "./app/_layout";
import { createPhonePlatform } from "./src/platform/phone";

const platform = createPhonePlatform();

const Sullam = () => <Layout platform={platform} />;

registerRootComponent(Sullam);
