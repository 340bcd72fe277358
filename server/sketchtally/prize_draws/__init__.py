"""Monthly prize draws."""
