"""The WebSocket, and the events that workers pass to each other."""
