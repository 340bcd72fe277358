"""Locks, look-ups and schemas of members that other features share."""
