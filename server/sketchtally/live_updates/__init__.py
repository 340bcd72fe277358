"""Live updates over a WebSocket."""
