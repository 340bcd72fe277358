"""Server-rendered pages that need no account."""
