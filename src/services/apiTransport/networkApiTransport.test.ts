import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createNetworkApiTransport } from './networkApiTransport';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function openSocket(baseUrl = 'https://errata.test') {
  jest.useFakeTimers();
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  const listener = jest.fn();
  const closeSocket = createNetworkApiTransport(baseUrl).openSocket(
    async () => 'token-1',
    listener,
  );
  return { socket, listener, closeSocket };
}

test('authenticates with the token', async () => {
  openSocket();

  const auth = await new Promise(io.mock.lastCall[1].auth);

  expect(auth).toEqual({ token: 'token-1' });
});

test.each(['connect', 'entitlement:changed', 'sync:changed'])('forwards %s', (event) => {
  const { socket, listener } = openSocket();

  socket.emit(event);

  expect(listener.mock.calls).toEqual([[event]]);
});

test('connects again 30 s after a refusal', () => {
  const { socket } = openSocket();
  socket.emit('connect_error', new Error('service_unavailable'));

  jest.advanceTimersByTime(30_000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('stays disconnected once it is closed', () => {
  const { socket, closeSocket } = openSocket();
  socket.emit('connect_error', new Error('unauthorized'));

  closeSocket();
  jest.advanceTimersByTime(30_000);

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
  expect(socket.connect).not.toHaveBeenCalled();
});

test('opens no socket without a server address', () => {
  openSocket('');

  expect(io).not.toHaveBeenCalled();
});
