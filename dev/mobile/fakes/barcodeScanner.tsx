import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { BarcodeScanner, BarcodeScannerProps } from '@yaylov/mobile/src/services';

import type { DeviceState } from './deviceState';

/** Stands in for the camera: submitting the input counts as a scan. */
function Preview({ onScan, style }: BarcodeScannerProps): ReactElement {
  return (
    <View style={[styles.preview, style]}>
      <TextInput
        aria-label="Scanned code"
        style={styles.input}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}

export function createBarcodeScanner(state: DeviceState): BarcodeScanner {
  return { requestPermission: async () => !state.deniedPermissions.includes('camera'), Preview };
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', backgroundColor: '#1F2937' },
  input: { minHeight: 48, color: 'white', textAlign: 'center' },
});
