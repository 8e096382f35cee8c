import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/navigation/TabBar.js';

/** Lets pending promises, zero-delay timers and the renders that they cause complete. */
export function flushTasks() {
  return act(() => waitForTimeout(0));
}

export const getButton = (name) => screen.getByRole('button', { name });

export const findButton = (name) => screen.findByRole('button', { name });

export const findHeading = (name) => screen.findByRole('heading', { name });

/** Presses the control once it exists and is enabled. `name` is a string or a pattern. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushTasks();
}

export const openTab = (name) => pressButton(new RegExp(`^${name}(,|$)`), TAB_ROLE);

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushTasks();
}
