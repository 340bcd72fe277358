"""Sample data that makes the development app look lived in on any date."""
