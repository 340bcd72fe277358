"""Streaks and completed months."""
