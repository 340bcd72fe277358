import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {useLiveUpdates} from '../../../lib/Hooks/useLiveUpdates';
import {installFakeWebSocket} from '../../support/fakeWebSocket';
import {mockAppState} from '../../support/platform';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';

async function renderLiveUpdates() {
  const emitAppState = mockAppState();
  const sockets = installFakeWebSocket();
  const services = await createTestServices();
  renderHook(useLiveUpdates, {wrapper: createWrapper(services)});
  const getOpenSockets = () => sockets.filter(socket => !socket.isClosed);

  function setAppState(state) {
    AppState.currentState = state;
    act(() => emitAppState(state));
  }

  return {...services, getOpenSockets, setAppState};
}

test('has a socket only outside the background', async () => {
  const {getOpenSockets, setAppState} = await renderLiveUpdates();

  setAppState('background');
  expect(getOpenSockets()).toHaveLength(0);

  setAppState('active');
  expect(getOpenSockets()).toHaveLength(1);
});

test('has a socket only while online', async () => {
  const {adapters, getOpenSockets} = await renderLiveUpdates();

  act(() => adapters.network.setConnected(false));
  expect(getOpenSockets()).toHaveLength(0);

  act(() => adapters.network.setConnected(true));
  expect(getOpenSockets()).toHaveLength(1);
});

test('subscribes as a visitor after sign-out', async () => {
  const {getOpenSockets, server, session} = await renderLiveUpdates();
  server.handlers['POST /auth/signout'] = () => ({});
  getOpenSockets()[0].emitOpen();

  await act(() => session.signOut());
  getOpenSockets()[0].emitOpen();

  expect(getOpenSockets()).toMatchObject([
    {sentMessages: [{accessToken: null}]},
  ]);
});
