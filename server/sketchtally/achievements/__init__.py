"""The achievement catalog and its grants."""
