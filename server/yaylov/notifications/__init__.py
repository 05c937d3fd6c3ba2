"""The stored inbox. The app words each entry from its kind and parameters."""
