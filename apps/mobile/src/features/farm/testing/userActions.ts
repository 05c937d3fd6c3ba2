import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which belongs to the topmost screen or sheet. */
export async function pressControl(
  role: 'button' | 'radio' | 'checkbox' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  if (control) await fireEvent.press(control);
}

export async function fillInput(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
