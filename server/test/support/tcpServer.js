import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

/** Starts a loopback server. By default it accepts connections and never answers. */
export const startTcpServer = async (t, handleConnection = socket => socket.resume()) => {
  const sockets = new Set();
  const server = createServer(socket => {
    sockets.add(socket);
    handleConnection(socket);
  });
  const listen = port => once(server.listen(port, '127.0.0.1'), 'listening');
  const stop = () => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  };

  await listen(0);
  t.after(stop);
  const {port} = server.address();
  return {host: `127.0.0.1:${port}`, stop, restart: () => listen(port)};
};

/** Starts a proxy to PostgreSQL that cuts a connection when `shouldDisconnect(clientBytes)`. */
export const startDatabaseProxy = async (t, databaseUrl, shouldDisconnect = () => false) => {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432};
  const proxy = await startTcpServer(t, socket => {
    socket.on('data', bytes => shouldDisconnect(bytes) && socket.destroy());
    pipeline(socket, connect(target), socket, () => socket.destroy());
  });
  url.host = proxy.host;
  return {...proxy, url: url.href};
};
