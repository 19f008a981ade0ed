import './support/mockNativeModules';

import { afterAll, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { ComponentType } from 'react';
import { AppRegistry, BackHandler, Platform } from 'react-native';

import { queryClient } from '../../src/services/workspace/queryClient';
import { useSignIn } from '../../src/store/signIn';
import { OFFLINE_SESSION } from '../support/records';
import { registerNativeStyles } from './support/nativeStyles';

const FIND_OPTIONS = { timeout: 30_000 };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let App: ComponentType;

async function pressButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name }, FIND_OPTIONS);
  await act(async () => fireEvent.press(button));
}

async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label, {}, FIND_OPTIONS);
  await act(async () => fireEvent.changeText(input, text));
}

function renderSignedIn() {
  useSignIn.setState({ session: OFFLINE_SESSION, serverUrl: 'https://brimlog.example' });
  render(<App />);
}

beforeAll(() => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.requireActual('../../index');
  App = registerComponent.mock.calls.findLast(([name]) => name === 'main')![1]();
});

beforeEach(() => registerNativeStyles(Platform.OS));

afterAll(() => queryClient.clear());

test('a fresh installation renders Sign-in in the dark theme', async () => {
  render(<App />);
  expect(await screen.findByText('Works offline', {}, FIND_OPTIONS)).toHaveStyle({
    fontSize: 12,
    color: 'rgba(148, 163, 184, 1)',
  });
});

test('a refuel is saved offline', async () => {
  renderSignedIn();
  await pressButton('New refuel');
  await pressButton('Add asset');
  await typeText('Asset code', 'TRK-014');
  await typeText('Name', 'Tipper');
  await pressButton('Save asset');
  await typeText('Litres', '85.5');
  await typeText('Meter reading (km)', '120450');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '2 Pending' }, FIND_OPTIONS)).toBeOnTheScreen();
});

test('the hardware back button asks before discarding input', async () => {
  renderSignedIn();
  await pressButton('Settings');
  await pressButton(/Your name/);
  await typeText('Your name', 'Renamed');

  const handleBackPress = addBackListener.mock.lastCall![1];
  await act(async () => handleBackPress());

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('the registered background task runs without a mounted screen', async () => {
  useSignIn.setState({ session: OFFLINE_SESSION, serverUrl: 'https://brimlog.example' });
  const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(await runTask({} as never)).toBe(BackgroundTaskResult.Success);
});
