import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, selectOption, typeText } from './screenActions';

export async function fillProfile(make: string, model: string, year: string) {
  await pressButton('Make: Choose a make');
  await selectOption(make);
  await typeText('Model', model);
  await typeText('Year', year);
}

export async function requestGolfDeletion() {
  const card = await screen.findByRole('button', { name: /Volkswagen Golf · 2018/ });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}
