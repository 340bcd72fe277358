"""The community feed."""
