// The part of the Web Bluetooth API that the app uses. TypeScript's DOM library lacks it.

export interface GattCharacteristic extends EventTarget {
  uuid: string;
  value: DataView | null;
  properties: { write: boolean };
  readValue(): Promise<DataView>;
  writeValueWithResponse(bytes: Uint8Array): Promise<void>;
  writeValueWithoutResponse(bytes: Uint8Array): Promise<void>;
  startNotifications(): Promise<unknown>;
}

export interface GattServer {
  connect(): Promise<GattServer>;
  disconnect(): void;
  getPrimaryServices(): Promise<{ getCharacteristics(): Promise<GattCharacteristic[]> }[]>;
}

export interface WebDevice {
  id: string;
  name?: string | null;
  gatt: GattServer;
  ongattserverdisconnected: (() => void) | null;
}

export interface WebBluetooth {
  requestDevice(options: {
    filters: { services: string[] }[];
    optionalServices: string[];
  }): Promise<WebDevice>;
}
