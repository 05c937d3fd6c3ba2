"""Production implementations of the interfaces in `core.services`."""
