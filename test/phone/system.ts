// What the system does to the app, through the same events as React Native's and the stack's native halves.
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter, Modal, Platform } from 'react-native';

const onAndroid = Platform.OS === 'android';
const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

const announce = (state: AppStateStatus) => act(async () => listeners.forEach((listener) => listener(state)));

/** iOS may end the app after `inactive` alone, from the app switcher. Android knows only `background`. */
export const leaveApp = () => announce(onAndroid ? 'background' : 'inactive');
export const returnToApp = () => announce('active');

const openSheet = () => screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
const topScreen = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onDismissed).at(-1)!;

/** The sheet's window is up. */
export const finishShowingSheet = () => act(async () => openSheet()?.props.onShow());

/** The top screen has stopped sliding. */
export const finishTransition = () => act(async () => topScreen().props.onAppear({ nativeEvent: {} }));

/** Android's back button, which an open dialog takes for itself, or the swipe from an iPhone's edge. */
export const goBack = () =>
  act(async () => {
    const sheet = openSheet();
    if (sheet) return onAndroid ? sheet.props.onRequestClose() : undefined;
    if (onAndroid) DeviceEventEmitter.emit('hardwareBackPress');
    else topScreen().props.onDismissed({ nativeEvent: { dismissCount: 1 } });
  });
