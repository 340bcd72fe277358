"""The data of the Today screen."""
