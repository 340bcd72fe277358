"""Monthly themes."""
