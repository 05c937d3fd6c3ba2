"""Animals, groups and the events of an animal's life."""
