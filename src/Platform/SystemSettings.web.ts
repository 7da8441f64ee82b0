import { Problem } from "../Lamps/Problem";

export async function openSystemSettings(): Promise<void> {
  throw new Problem("A browser has no app settings. Allow Bluetooth under Simulated street, in Faults.");
}
