"""Generic synchronisation of offline records."""
