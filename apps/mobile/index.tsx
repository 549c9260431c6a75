import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { readBuildSettings } from "./lib/device/build-settings";
import { createDeviceServices } from "./lib/device/device-services";
import { App } from "./root";

const services = createDeviceServices(readBuildSettings());

function Brierly(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Brierly);
