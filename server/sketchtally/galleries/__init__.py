"""Members' galleries."""
