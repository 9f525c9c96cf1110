import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(
  role: 'checkbox' | 'link' | 'radio' | 'button',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of each field, by label. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}
