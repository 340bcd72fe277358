"""Comments on drawings."""
