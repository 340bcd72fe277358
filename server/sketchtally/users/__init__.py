"""Account look-ups and schemas that other features share."""
