// What a person does to the app, and what happens around it.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useConnection } from '@/stores/connection';

/** On a phone, a string outside a `Text` is an error. The test renderer accepts it silently. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return children.flatMap(findStringsOutsideText);
}

export async function settle(step = () => {}) {
  await act(async () => void step());
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
}

export const press = (name: string | RegExp, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} }));

/** The last match, because a stepper and the field inside it share their label. */
export const fill = (label: string | RegExp, text: string) =>
  settle(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));

export const passTime = (time: number) => settle(() => jest.advanceTimersByTime(time));

export const setOnline = (hasNetwork: boolean) =>
  settle(() => useConnection.setState({ hasNetwork }));

/** Emits `state` to every `AppState` listener that is still subscribed. */
export function setAppState(state: string) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribed = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return settle(() => subscribed.forEach(([, listener]) => listener(state)));
}
