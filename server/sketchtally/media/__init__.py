"""Image conversion, storage and delivery, shared by drawings, avatars and theme covers."""
