"""Personal challenges."""
