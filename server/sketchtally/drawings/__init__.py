"""Posting, reading, editing and deleting drawings."""
