export { openRig } from "./Rig.simulated";
