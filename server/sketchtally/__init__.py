"""The Sketchtally API server."""
