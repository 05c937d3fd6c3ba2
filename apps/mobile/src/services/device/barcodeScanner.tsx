import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';

import type { BarcodeScanner, BarcodeScannerProps } from '../types';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'itf14', 'ean13'],
};

function Preview({ onScan, style }: BarcodeScannerProps): ReactElement {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const barcodeScanner: BarcodeScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview,
};
