import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the input with `label`. */
export async function fillInput(label, text) {
  const matches = await screen.findAllByLabelText(label);
  await userEvent.paste(
    matches.find((element) => element.type === 'TextInput'),
    text,
  );
}
