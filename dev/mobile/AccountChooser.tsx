import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Button, Modal, ScrollView, StyleSheet, Text, TextInput } from 'react-native';

import { Emitter } from '@yaylov/common/events';
import type { GoogleSignIn } from '@yaylov/mobile/src/services';

const SEED_ACCOUNTS = {
  'farmer-1': 'a lived-in farm',
  'farmer-2': 'a second farmer',
  'seller-1': 'licensed for medicines',
  'vet-1': 'verified, with free slots',
  'vet-2': 'awaiting verification',
};

let resolveSignIn: ((idToken: string | null) => void) | null = null;
const signInChanges = new Emitter();

function setPendingSignIn(resolve: typeof resolveSignIn): void {
  resolveSignIn = resolve;
  signInChanges.emit();
}

function finishSignIn(subject: string | null): void {
  resolveSignIn?.(subject === null ? null : `dev:${subject}`);
  setPendingSignIn(null);
}

/** Stands in for Google sign-in. The dev server accepts `dev:<subject>` as an ID token. */
export const googleSignIn: GoogleSignIn = {
  signIn: () => new Promise((resolve) => setPendingSignIn(resolve)),
  signOut: () => Promise.resolve(),
};

export function AccountChooser(): ReactElement {
  const isOpen = useSyncExternalStore(signInChanges.subscribe, () => resolveSignIn !== null);
  const [newSubject, setNewSubject] = useState('new-farmer');
  return (
    <Modal visible={isOpen} onRequestClose={() => finishSignIn(null)}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Text style={styles.title}>Choose a test account</Text>
        {Object.entries(SEED_ACCOUNTS).map(([subject, description]) => (
          <Button
            key={subject}
            title={`${subject}: ${description}`}
            onPress={() => finishSignIn(subject)}
          />
        ))}
        <Text>Any other subject starts an empty account:</Text>
        <TextInput
          aria-label="Subject"
          autoCapitalize="none"
          style={styles.input}
          value={newSubject}
          onChangeText={setNewSubject}
        />
        <Button title="Use this subject" onPress={() => finishSignIn(newSubject)} />
        <Button title="Cancel" color="gray" onPress={() => finishSignIn(null)} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: 20, paddingTop: 64 },
  title: { fontSize: 20, fontWeight: '700' },
  input: { borderWidth: 1, borderColor: 'gray', padding: 12 },
});
