"""Animals and groups."""
