"""Members' galleries, challenge grids and achievement progress."""
