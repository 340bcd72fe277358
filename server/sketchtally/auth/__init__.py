"""Sign-in, sessions, access checks and rate limits."""
