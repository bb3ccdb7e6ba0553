// What a person does to the app, and what happens around it.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useConnection } from '@/stores/connection';

export const settle = (step = () => {}) => act(async () => void step());

export const press = (name: string | RegExp, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} }));

/** The last match, because a stepper and the field inside it share their label. */
export const fill = (label: string | RegExp, text: string) =>
  settle(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));

export const passTime = (time: number) => settle(() => jest.advanceTimersByTime(time));

export const setOnline = (hasNetwork: boolean) =>
  settle(() => useConnection.setState({ hasNetwork }));
