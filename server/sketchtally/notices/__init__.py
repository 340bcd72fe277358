"""A member's activity list."""
