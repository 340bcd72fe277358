"""Likes on drawings."""
