import type { View } from 'react-native';

export type PickedFile = { size: number; read(): Promise<Uint8Array> };

/** Cancelling a share resolves like success: neither phone reports which happened. */
export type Files = {
  pick(): Promise<PickedFile | null>;
  shareJson(name: string, text: string): Promise<void>;
  /** The picture is `pixels` square, whatever the screen's density. */
  sharePicture(name: string, view: View, pixels: number): Promise<void>;
};
