export { refetchApiQueries } from './apiQueries';
export { ConnectionStrip } from './ConnectionStrip';
export { useSocket, useSocketEvent, useSocketStatus, useSocketSubscription } from './hooks';
export { SocketProvider } from './SocketProvider';
