import { BleError, BleErrorCode, State, type BleManager } from "react-native-ble-plx";

import { RadioError, type Obstacle, type RadioFault } from "../LampTransport";

const STATE_OBSTACLES: Partial<Record<State, Obstacle>> = {
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "permissionDenied",
  [State.PoweredOff]: "bluetoothOff",
  [State.Resetting]: "bluetoothOff",
};

const CODE_FAULTS: Partial<Record<BleErrorCode, RadioFault>> = {
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.BluetoothResetting]: "bluetoothOff",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
  [BleErrorCode.CharacteristicWriteFailed]: "writeFailed",
};

export function obstacleOfState(state: State): Obstacle | undefined {
  return STATE_OBSTACLES[state];
}

/** Android reports Bluetooth going off as a plain disconnect, so the adapter's state is asked first. */
export async function toRadioError(
  manager: BleManager,
  error: unknown,
  otherwise: RadioFault,
): Promise<RadioError> {
  const state = await manager.state().catch(() => State.Unknown);
  const byCode = error instanceof BleError ? CODE_FAULTS[error.errorCode] : undefined;
  return new RadioError(obstacleOfState(state) ?? byCode ?? otherwise);
}
