export { openLampEnvironment } from "./LampEnvironment.simulated";
