"""The signed-in member's own profile."""
