import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Fails unless exactly one control matches. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name) {
  await pressControl('button', name);
}

/** Presses the last match, which belongs to the topmost screen or sheet. */
export async function pressLastControl(role, name) {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

/** Replaces the text of the input with `label`. */
export async function fillInput(label, text) {
  const matches = await screen.findAllByLabelText(label);
  await fireEvent.changeText(
    matches.find((element) => element.type === 'TextInput'),
    text,
  );
}
