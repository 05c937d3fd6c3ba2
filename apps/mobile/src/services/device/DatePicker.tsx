import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { colors, opacities, radius, spacing } from '../../theme';
import type { DatePickerProps } from '../types';

// The imperative API is used because the component reopens its dialog on every re-render.
function AndroidDatePicker(props: DatePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      is24Hour: true,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onCancel,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={styles.scrim} onPress={props.onCancel} />
        <View style={styles.dialog}>
          <DateTimePicker
            display="spinner"
            themeVariant="light"
            mode={props.mode}
            locale={props.locale}
            value={value}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            onValueChange={(_event, nextValue) => setValue(nextValue)}
          />
          <View style={styles.actions}>
            <Button title={props.cancelLabel} color={colors.primary} onPress={props.onCancel} />
            <Button
              title={props.confirmLabel}
              color={colors.primary}
              onPress={() => props.onConfirm(value)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scrim: {
    ...StyleSheet.absoluteFill,
    opacity: opacities.backdrop,
    backgroundColor: colors.backdrop,
  },
  dialog: { padding: spacing.md, borderRadius: radius.listCard, backgroundColor: colors.card },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
