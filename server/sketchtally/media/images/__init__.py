"""Converts an uploaded image file to the JPEG files that are stored. No I/O, no database."""
