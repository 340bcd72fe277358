"""Reports and moderation."""
