import { format, isValid, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, TextInput, View } from 'react-native';

import type { DatePickerProps } from '@yaylov/mobile/src/services';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the system picker: the value is typed as YYYY-MM-DD or HH:mm. */
export function DatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const typedValue = parse(text, PATTERNS[mode], value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <TextInput
            aria-label="Picker value"
            style={styles.input}
            value={text}
            onChangeText={setText}
          />
          <Button
            title="Confirm picker"
            disabled={!isValid(typedValue)}
            onPress={() => onConfirm(typedValue)}
          />
          <Button title="Cancel picker" color="gray" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 40, backgroundColor: '#0008' },
  dialog: { gap: 12, padding: 20, backgroundColor: 'white' },
  input: { borderWidth: 1, borderColor: 'gray', padding: 12 },
});
